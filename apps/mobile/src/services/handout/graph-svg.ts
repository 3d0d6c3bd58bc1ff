import type { GraphPoint, SymptomGraph } from '@catkin/core/report/graph';
import { PALETTES } from '../../constants/colors';
import { dateText } from '../../i18n/dates';
import { markup, type Markup } from './markup';

const WIDTH = 680;
const HEIGHT = 150;
const PLOT = { left: 26, right: WIDTH - 6, top: 8, bottom: HEIGHT - 22 };
const DAY_ANCHORS = ['start', 'middle', 'end'];

/** The stretches between gaps, each as its [day, value] pairs. */
function runsOf(points: readonly GraphPoint[], series: 'severity' | 'backdrop'): [number, number][][] {
  const runs: [number, number][][] = [[]];
  for (const { x, [series]: value } of points) {
    if (value === null) runs.push([]);
    else runs.at(-1)?.push([x, value]);
  }
  return runs.filter((run) => run.length > 0);
}

export function graphSvg({ points, severityTicks, dayTicks }: SymptomGraph): Markup {
  const { accent, bands, hairline, secondary } = PALETTES.light;
  const xOf = (day: number): number => PLOT.left + (day * (PLOT.right - PLOT.left)) / (points.length - 1);
  const yOf = (value: number): number => PLOT.bottom - (value * (PLOT.bottom - PLOT.top)) / severityTicks[2];
  const trace = (run: [number, number][]): string =>
    run.map(([day, value]) => `${xOf(day)},${yOf(value)}`).join(' ');
  const lines = runsOf(points, 'severity');

  return markup`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="11" fill="${secondary}">
    ${severityTicks.map(
      (tick) => markup`<path d="M${PLOT.left} ${yOf(tick)}H${PLOT.right}" stroke="${hairline}"/>
        <text x="${PLOT.left - 8}" y="${yOf(tick) + 4}" text-anchor="end">${tick}</text>`,
    )}
    ${dayTicks.map(({ x, date }, index) => markup`<text x="${xOf(x)}" y="${HEIGHT - 4}" text-anchor="${DAY_ANCHORS[index] ?? 'middle'}">${dateText.dayMonth(date)}</text>`)}
    ${runsOf(points, 'backdrop').map((run) => {
      const floor = run.map(([day]): [number, number] => [day, 0]).reverse();
      return markup`<polygon points="${trace([...run, ...floor])}" fill="${bands[3].fill}"/>
        <polyline points="${trace(run)}" fill="none" stroke="${bands[3].mark}"/>`;
    })}
    ${lines.map((run) => markup`<polyline points="${trace(run)}" fill="none" stroke="${accent}" stroke-width="2" stroke-linejoin="round"/>`)}
    ${lines.flat().map(([day, value]) => markup`<circle cx="${xOf(day)}" cy="${yOf(value)}" r="2.5" fill="${accent}"/>`)}
  </svg>`;
}
