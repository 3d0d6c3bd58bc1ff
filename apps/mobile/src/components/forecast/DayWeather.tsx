import type { DailyForecast } from '@catkin/core/forecast/forecast';
import { skyOf, type Sky } from '@catkin/core/forecast/sky';
import type { ReactElement } from 'react';
import { useFamily } from '../../hooks/use-family';
import { airText, measure } from '../../i18n/air';
import { forecastText, skyText } from '../../i18n/forecast';
import { Glyph, type GlyphName } from '../kit/Glyph';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';

const SKY_ICONS: Record<Sky, GlyphName> = {
  clear: 'sunny-outline',
  partlyCloudy: 'partly-sunny-outline',
  cloudy: 'cloud-outline',
  fog: 'reorder-three-outline',
  rain: 'rainy-outline',
  snow: 'snow-outline',
  thunder: 'thunderstorm-outline',
};

export function DayWeather({
  day: { tempMin, tempMax, weatherCode },
}: {
  day: DailyForecast;
}): ReactElement | null {
  const { units } = useFamily();
  if (tempMin === null || tempMax === null) return null;
  const sky = skyOf(weatherCode);
  const range = forecastText.range(measure('tempC', tempMin, units), measure('tempC', tempMax, units));
  return (
    <Row accessible role="img" aria-label={sky ? `${skyText[sky]}, ${range}` : range}>
      {sky && <Glyph name={SKY_ICONS[sky]} />}
      <Words variant="small">{airText.degrees(tempMin, units)}</Words>
      <Words variant="strong">{airText.degrees(tempMax, units)}</Words>
    </Row>
  );
}
