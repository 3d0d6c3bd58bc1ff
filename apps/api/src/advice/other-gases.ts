import { adviceOn } from './entry';

const basedOn = 'US EPA';

export const OTHER_GAS_ADVICE = [
  ...adviceOn('no2', {
    clear: {
      bands: [1, 1],
      title: 'Traffic fumes are low',
      body: 'Nitrogen dioxide is no reason to change your route today.',
      basedOn,
    },
    sideStreets: {
      bands: [2, 4],
      title: 'Take the side streets',
      body: 'Nitrogen dioxide is highest in the air beside busy roads. Walk or cycle a block away from them.',
      basedOn,
    },
    shorter: {
      bands: [2, 3],
      title: 'Shorten long outings',
      body: 'If your lungs are sensitive, limit long spells of effort in today’s air.',
      basedOn,
    },
    noLongEffort: {
      bands: [4, 4],
      title: 'Skip long exercise outside',
      body: 'Children, older people and those with lung trouble should avoid it in this air. Others should limit it.',
      basedOn,
    },
    noEffort: {
      bands: [5, 5],
      hazardous: false,
      title: 'Keep effort indoors',
      body: 'People at risk should not exert themselves in this air, and everyone else as little as they can.',
      basedOn,
    },
    stayIn: {
      bands: [5, 5],
      hazardous: true,
      title: 'Stay in if you are at risk',
      body: 'The air is hazardous. Children, older people and those with lung trouble belong indoors; others, no effort outside.',
      basedOn,
    },
  }),
  ...adviceOn('so2', {
    clear: {
      bands: [1, 2],
      title: 'Sulphur dioxide is no concern',
      body: 'At today’s level it calls for no change, even with asthma.',
      basedOn,
    },
    sources: {
      bands: [2, 4],
      title: 'Exercise away from industry',
      body: 'Sulphur dioxide in the air comes mostly from power plants, factories and ships. Pick a route far from them.',
      basedOn,
    },
    minutes: {
      bands: [3, 4],
      title: 'With asthma, go gently outside',
      body: 'A few minutes of exercise in this air can tighten sensitive airways. Keep outdoor effort low.',
      basedOn,
    },
    noEffort: {
      bands: [5, 5],
      hazardous: false,
      title: 'No outdoor effort with lung trouble',
      body: 'That goes for children too in this air. Everyone else should cut back.',
      basedOn,
    },
    stayIn: {
      bands: [5, 5],
      hazardous: true,
      title: 'Stay inside with asthma',
      body: 'The air is hazardous. Keep children and anyone with lung trouble in, and avoid effort outdoors yourself.',
      basedOn,
    },
  }),
  ...adviceOn('co', {
    clear: {
      bands: [1, 2],
      title: 'Outdoor carbon monoxide is no concern',
      body: 'Today’s level sets no limit on activity. It says nothing about the air in your home.',
      basedOn,
    },
    alarm: {
      bands: [1, 2],
      title: 'Test your carbon monoxide alarm',
      body: 'Indoors, the gas can cause headache and dizziness. If the alarm ever sounds, get out and call for help.',
      basedOn: 'CDC',
    },
    hardEffort: {
      bands: [3, 3],
      title: 'Keep away from heavy traffic',
      body: 'With heart disease, also limit hard effort while carbon monoxide in the air is raised.',
      basedOn,
    },
    moderateEffort: {
      bands: [4, 4],
      title: 'With heart disease, take it slowly',
      body: 'Limit even moderate effort in this air, and avoid queues of traffic.',
      basedOn,
    },
    rest: {
      bands: [5, 5],
      hazardous: false,
      title: 'With heart disease, rest today',
      body: 'Avoid all exertion and stay clear of traffic until the air improves.',
      basedOn,
    },
    everyone: {
      bands: [5, 5],
      hazardous: true,
      title: 'Everyone should limit hard effort',
      body: 'The air is hazardous. People with heart disease should avoid exertion and traffic altogether.',
      basedOn,
    },
  }),
];
