import { adviceOn } from './entry';

const basedOn = 'US EPA';

export const PARTICLE_AND_OZONE_ADVICE = [
  ...adviceOn('pm25', {
    clear: {
      bands: [1, 1],
      title: 'Fine particles are low',
      body: 'They are no reason to change your plans today.',
      basedOn,
    },
    listen: {
      bands: [2, 2],
      title: 'Let your chest set the pace',
      body: 'Most people will not notice today’s fine particles. If you cough or get breathless, ease off.',
      basedOn,
    },
    shorter: {
      bands: [2, 3],
      title: 'Choose the shorter workout',
      body: 'If fine particles get to you, swap a long run for a walk. Gentler breathing draws in fewer of them.',
      basedOn,
    },
    breaks: {
      bands: [3, 3],
      title: 'Take more breaks outdoors',
      body: 'Children, older people and anyone with heart or lung trouble should keep effort light today.',
      basedOn,
    },
    reliever: {
      bands: [2, 4],
      forAsthma: true,
      title: 'Keep the reliever within reach',
      body: 'Fine particles in the air can tighten the chest. Go gently outdoors, and follow your asthma plan.',
      basedOn,
    },
    moveIndoors: {
      bands: [4, 4],
      title: 'Move exercise indoors',
      body: 'The air is unhealthy. Children and anyone with heart or lung trouble should skip hard effort outside; others, cut back.',
      basedOn,
    },
    indoorAir: {
      bands: [4, 5],
      title: 'Protect the air indoors',
      body: 'Stay in where you can, with windows shut and any filter running. Skip candles and frying, which add particles.',
      basedOn,
    },
    noExercise: {
      bands: [5, 5],
      hazardous: false,
      title: 'No outdoor exercise if you are at risk',
      body: 'In this air, that means children, older people and anyone with heart or lung trouble. Others: nothing long or hard.',
      basedOn,
    },
    stayIn: {
      bands: [5, 5],
      hazardous: true,
      title: 'Nobody should exercise outside',
      body: 'Fine particles in the air are at a hazardous level. Stay indoors and keep activity low.',
      basedOn,
    },
  }),
  ...adviceOn('pm10', {
    clear: {
      bands: [1, 1],
      title: 'Little dust in the air',
      body: 'Coarse particles are low, so they set no limit on time outside.',
      basedOn,
    },
    easeOff: {
      bands: [2, 2],
      title: 'Ease off if dust bothers you',
      body: 'There is some dust in the air. Only very sensitive people need to go more gently.',
      basedOn,
    },
    cough: {
      bands: [2, 3],
      title: 'Treat a cough as a signal',
      body: 'On a dusty day, coughing or breathlessness means that it is time to slow down or go in.',
      basedOn,
    },
    lightPlay: {
      bands: [3, 3],
      title: 'Keep outdoor play light',
      body: 'The air is dusty. Children and people with heart or lung trouble do better with easy games and rests.',
      basedOn,
    },
    postpone: {
      bands: [4, 4],
      title: 'Put off heavy work outside',
      body: 'With this much dust in the air, everyone should cut back, and sensitive people avoid long or hard effort.',
      basedOn,
    },
    shutOut: {
      bands: [4, 5],
      title: 'Shut the dust out',
      body: 'Stay in where you can, close windows and doors, and set ventilation to recirculate the air.',
      basedOn,
    },
    dustStorm: {
      bands: [5, 5],
      hazardous: false,
      title: 'Wait for the dust to settle',
      body: 'Anyone at risk should not exercise in this air, and nobody should work long or hard in it.',
      basedOn,
    },
    stayIn: {
      bands: [5, 5],
      hazardous: true,
      title: 'Stay out of the dust',
      body: 'The air is hazardous. Call off all outdoor exercise, for everyone in the family.',
      basedOn,
    },
  }),
  ...adviceOn('ozone', {
    clear: {
      bands: [1, 1],
      title: 'Ozone is low',
      body: 'It puts no limit on exercise at any time today.',
      basedOn,
    },
    sensitive: {
      bands: [2, 2],
      title: 'Go by how you feel',
      body: 'Today’s ozone troubles only very sensitive people. If that is you, make hard exercise a little easier.',
      basedOn,
    },
    morning: {
      bands: [2, 3],
      title: 'Go out in the morning',
      body: 'Ozone builds through the day, so the early hours are kinder for a run or the playground.',
      basedOn,
    },
    breaks: {
      bands: [3, 3],
      title: 'Rest more often outdoors',
      body: 'Children, older people, those with lung trouble and anyone active outside should keep effort light.',
      basedOn,
    },
    reliever: {
      bands: [2, 4],
      forAsthma: true,
      title: 'Have the reliever with you',
      body: 'Ozone in the air irritates the airways. Keep effort light outside, and follow your asthma plan.',
      basedOn,
    },
    reschedule: {
      bands: [4, 4],
      title: 'Reschedule sport',
      body: 'The air is unhealthy. Move it indoors or to early morning; sensitive people should avoid long or hard effort.',
      basedOn,
    },
    children: {
      bands: [4, 5],
      title: 'Bring children’s play inside',
      body: 'Children are among those whom ozone harms most. Choose indoor games until the air clears.',
      basedOn,
    },
    noExercise: {
      bands: [5, 5],
      hazardous: false,
      title: 'Exercise indoors today',
      body: 'People at risk should not exercise in this air at all, and others should keep it short and easy.',
      basedOn,
    },
    stayIn: {
      bands: [5, 5],
      hazardous: true,
      title: 'Call off outdoor exercise',
      body: 'Ozone in the air is hazardous, for healthy people too.',
      basedOn,
    },
  }),
];
