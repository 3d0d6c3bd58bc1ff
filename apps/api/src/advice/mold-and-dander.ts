import { adviceOn } from './entry';

export const MOLD_AND_DANDER_ADVICE = [
  ...adviceOn('mold', {
    leaves: {
      title: 'Steer clear of leaves and compost',
      body: 'Outdoor mold thrives in anything rotting. If you must rake or mow, wear an N95 mask.',
      basedOn: 'ACAAI and AAFA',
    },
    humidity: {
      title: 'Keep the home on the dry side',
      body: 'Mold needs moisture. Indoor humidity between 30% and 50% holds it back.',
      basedOn: 'US EPA',
    },
    steam: {
      title: 'Send steam outdoors',
      body: 'Use the extractor when you shower or cook, and check that the dryer vents to the outside.',
      basedOn: 'US EPA',
    },
    leaks: {
      bands: [1, 3],
      title: 'Dry wet things within two days',
      body: 'Fix the leak first. Then scrub any mold off hard surfaces with detergent and dry them well.',
      basedOn: 'US EPA',
    },
  }),
  ...adviceOn('dander', {
    bedroom: {
      title: 'Keep pets out of the bedroom',
      body: 'You spend a third of the day there, so that one closed door counts most.',
      basedOn: 'ACAAI',
    },
    hands: {
      title: 'Wash your hands after petting',
      body: 'Do it whatever the breed: no cat or dog has been shown to be hypoallergenic.',
      basedOn: 'NC Healthy Homes',
    },
    vacuum: {
      title: 'Vacuum the sofa too',
      body: 'Dander settles in upholstery as well as carpets. Go over both often, with a HEPA filter.',
      basedOn: 'ACAAI',
    },
    cleaner: {
      title: 'Give an air cleaner time',
      body: 'Dander drifts into rooms where the pet never goes. A HEPA cleaner lowers it gradually, so leave it on.',
      basedOn: 'NC Healthy Homes',
    },
  }),
];
