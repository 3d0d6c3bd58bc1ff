import { adviceOn } from './entry';

const VICTORIA = 'Victorian emergency management';

/** On overall air quality, the weather, and days with nothing to avoid. */
export const WHOLE_DAY_ADVICE = [
  ...adviceOn('airQuality', {
    good: {
      bands: [1, 1],
      title: 'The air is fine for exercise',
      body: 'Pollution puts no limit on activity outdoors today.',
      basedOn: 'US EPA',
    },
    moderate: {
      bands: [2, 2],
      title: 'Carry on, with an eye on symptoms',
      body: 'Outdoor activity is fine for most. Very sensitive people may want to keep it shorter.',
      basedOn: 'US EPA',
    },
    poor: {
      bands: [3, 3],
      title: 'Keep outdoor activity light',
      body: 'Children, older people and anyone with heart or lung trouble should slow down and rest often in this air.',
      basedOn: 'US EPA',
    },
    unhealthy: {
      bands: [4, 4],
      title: 'Cut back on time outdoors',
      body: 'The air is unhealthy for everyone. People at risk should leave long or hard activity for another day.',
      basedOn: 'US EPA',
    },
    veryUnhealthy: {
      bands: [5, 5],
      hazardous: false,
      title: 'Move activities indoors',
      body: 'People at risk should not exercise in this air. Others should avoid anything long or hard.',
      basedOn: 'US EPA',
    },
    hazardous: {
      bands: [5, 5],
      hazardous: true,
      title: 'No outdoor exercise for anyone',
      body: 'The air is hazardous. Stay indoors as much as you can.',
      basedOn: 'US EPA',
    },
  }),
  ...adviceOn('coldDryAir', {
    scarf: {
      title: 'Wrap a scarf over nose and mouth',
      body: 'It warms each breath before it reaches your lungs. It is a help, though no stand-in for medicine.',
      basedOn: 'Asthma + Lung UK',
    },
    nose: {
      title: 'Breathe through your nose',
      body: 'Cold, dry air narrows the airways most when taken through the mouth. Move hard exercise indoors.',
      basedOn: 'AAFA',
    },
    reliever: {
      forAsthma: true,
      title: 'Take the reliever into the cold',
      body: 'If cold air often tightens your chest, ask your doctor about using it before you go out.',
      basedOn: 'AAFA',
    },
  }),
  ...adviceOn('thunderstorm', {
    gusts: {
      title: 'Be indoors before the storm',
      body: 'Thunder on a high grass day can bring sudden asthma, even with hay fever alone. The gusts ahead of it are worst.',
      basedOn: VICTORIA,
    },
    closeUp: {
      title: 'Close up when thunder is near',
      body: 'Storms in grass season can set off asthma. Shut windows, and turn off cooling that draws in outside air.',
      basedOn: VICTORIA,
    },
    inhalers: {
      forAsthma: true,
      title: 'Have the reliever ready for the storm',
      body: 'Thunder and high grass pollen together can cause severe attacks. Stay inside, and keep up the preventer.',
      basedOn: VICTORIA,
    },
  }),
  ...adviceOn('goodDay', {
    outside: {
      title: 'A good day to be active outside',
      body: 'Nothing that is measured here calls for caution today.',
      basedOn: 'US EPA',
    },
    filters: {
      title: 'Check your filters while it is calm',
      body: 'See whether your heating or cooling can take a high-efficiency filter, ready for the next bad spell.',
      basedOn: 'CDC',
    },
    cold: {
      title: 'Sniffling on a clear day?',
      body: 'A cold usually passes in a week or two, while hay fever goes on for weeks. Logging helps to tell them apart.',
      basedOn: 'NHS',
    },
    preventer: {
      forAsthma: true,
      title: 'Keep up the preventer on good days',
      body: 'Taken as prescribed, it is what protects you when the air turns.',
      basedOn: 'Asthma + Lung UK',
    },
  }),
];
