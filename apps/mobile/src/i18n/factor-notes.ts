import type { AirFactor } from '@catkin/core/air/factors';

/** What each factor is, and from what level it tends to bother people where studies say. */
export const factorNote: Record<AirFactor, string> = {
  grass:
    'Pollen from lawns, meadows and verges, at its height from late spring to early summer. About a quarter of people allergic to it react at 20 grains/m³, and nearly all by 50.',
  birch:
    'Pollen that the wind shakes from birch catkins. People allergic to it tend to need more medicine from about 45 grains/m³.',
  alder:
    'Pollen from the catkins of the alder, a relative of the birch. Studies have not settled from what level it bothers people.',
  ragweed:
    'A weed pollen of late summer and autumn that can travel hundreds of miles. Weed pollen affects people allergic to it from as little as 6 to 9 grains/m³.',
  mugwort:
    'Pollen from a common weed of roadsides and waste ground. Little is known of its own threshold, but weed pollen can affect allergic people from 6 to 9 grains/m³.',
  olive:
    'Pollen from olive trees. Symptoms tend to start near 160 grains/m³, or about 400 where olives are widely grown.',
  mold: 'Spores from fungi that live on leaves, compost and rotting wood. The level that bothers people depends on the kind: about 80 spores/m³ for Alternaria, and 2,800 for Cladosporium.',
  dander:
    'Flecks of skin from cats, dogs and other furry animals. The source gives a level from 0 to 5, and what is in your own home matters more.',
  pm25: 'Particles from smoke and exhaust, small enough to reach deep into the lungs. Very sensitive people may notice them above 50 on the US AQI, and children and people with heart or lung disease above 100.',
  pm10: 'Dust from roads, building sites and dry ground. Very sensitive people may notice it above 50 on the US AQI, and children and people with heart or lung disease above 100.',
  ozone:
    'A gas that forms in sunlight, and so is lower in the morning. Above 100 on the US AQI it can trouble children, people with lung disease and anyone active outdoors.',
  no2: 'A gas from burning fuel, highest beside busy roads. Above 100 on the US AQI it can trouble children, older people and those with lung disease.',
  so2: 'A gas from power plants, industry and ships. Above 100 on the US AQI, a few minutes of exercise in it can tighten asthmatic airways.',
  co: 'A gas from engines and fires; this outdoor figure says nothing about your home. Above 100 on the US AQI it matters for people with heart disease.',
};

/** The lowest peak, in grains/m³, at which the studies behind those notes saw an effect. */
export const AFFECTS_FROM_GRAINS: Partial<Record<AirFactor, number>> = {
  grass: 20,
  birch: 45,
  ragweed: 9,
  mugwort: 9,
  olive: 160,
};
