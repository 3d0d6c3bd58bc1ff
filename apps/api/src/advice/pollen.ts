import { adviceOn } from './entry';

export const POLLEN_ADVICE = [
  ...adviceOn('treePollen', {
    windows: {
      bands: [2, 5],
      title: 'Keep the pollen outside',
      body: 'Leave the windows shut, and shower and change when you come home.',
      basedOn: 'CDC',
    },
    laundry: {
      bands: [1, 4],
      title: 'Dry the washing indoors',
      body: 'Sheets and clothes on the line collect tree pollen and bring it to bed with you.',
      basedOn: 'NHS',
    },
    eyes: {
      bands: [1, 4],
      title: 'Shield your eyes',
      body: 'Wear wraparound sunglasses outside, and wash your hands before touching your face.',
      basedOn: 'NHS and CDC',
    },
    shortTrips: {
      bands: [4, 5],
      title: 'Keep trips outside short',
      body: 'Move what you can indoors, and use the hourly forecast to pick a time for the rest.',
      basedOn: 'CDC',
    },
    cleanRoom: {
      bands: [3, 5],
      title: 'Make one room a refuge',
      body: 'If you have an air cleaner, leave it running in the bedroom with the door closed.',
      basedOn: 'CDC',
    },
    earlyStart: {
      bands: [1, 2],
      title: 'Get ahead of the season',
      body: 'Hay fever medicine works best when begun two or three weeks early. A pharmacist can help you plan.',
      basedOn: 'Asthma + Lung UK',
    },
    inhalers: {
      forAsthma: true,
      title: 'Take the reliever along',
      body: 'Tree pollen can set off asthma too. Keep up the preventer as prescribed, and carry the reliever.',
      basedOn: 'Asthma + Lung UK',
    },
  }),
  ...adviceOn('grassPollen', {
    mowing: {
      title: 'Leave the lawn alone',
      body: 'Let someone else mow, and keep to the paths in parks and fields.',
      basedOn: 'NHS',
    },
    nose: {
      bands: [1, 4],
      title: 'Trap pollen at the nose',
      body: 'A little petroleum jelly around the nostrils catches grains before you breathe them in.',
      basedOn: 'NHS',
    },
    car: {
      bands: [2, 5],
      title: 'Drive with the windows up',
      body: 'A closed car keeps much of the pollen out, more so with a pollen filter fitted.',
      basedOn: 'NHS',
    },
    shower: {
      bands: [3, 5],
      title: 'Wash the day off',
      body: 'Grass pollen clings to hair and clothes. Shower and put on fresh ones once you are in.',
      basedOn: 'CDC',
    },
    indoors: {
      bands: [4, 5],
      title: 'Plan an indoor day',
      body: 'Save picnics and field sports for a lower day, and keep the windows closed.',
      basedOn: 'CDC',
    },
    review: {
      forAsthma: true,
      title: 'Notice how often you need the reliever',
      body: 'Asthma tends to worsen with grass pollen. Three or more uses in a week is a reason to book a review.',
      basedOn: 'Asthma + Lung UK',
    },
  }),
  ...adviceOn('weedPollen', {
    garden: {
      title: 'Put off the garden work',
      body: 'Raking and mowing throw weed pollen into the air. Leave them for now, or hand them on.',
      basedOn: 'CDC',
    },
    dusting: {
      bands: [1, 3],
      title: 'Dust with a damp cloth',
      body: 'A dry duster lifts settled pollen back into the air. Wipe it up, and vacuum with a HEPA filter.',
      basedOn: 'NHS',
    },
    distance: {
      bands: [2, 5],
      title: 'Close up, even in town',
      body: 'Weed pollen can ride the wind a very long way, so shut the windows though none grows nearby.',
      basedOn: 'AAAAI and CDC',
    },
    pets: {
      bands: [1, 4],
      title: 'Mind what the pets bring in',
      body: 'Fur picks up pollen on a walk. Keep pets off beds and sofas afterwards.',
      basedOn: 'NHS',
    },
    pharmacist: {
      bands: [3, 5],
      title: 'Ask a pharmacist',
      body: 'If symptoms are getting through, ask what could help. Some antihistamines make you drowsy, so say if you drive.',
      basedOn: 'NHS',
    },
    nights: {
      forAsthma: true,
      title: 'Take broken nights seriously',
      body: 'If a cough or wheeze wakes you in weed season, or limits your day, see a doctor about your asthma.',
      basedOn: 'NHS',
    },
  }),
];
