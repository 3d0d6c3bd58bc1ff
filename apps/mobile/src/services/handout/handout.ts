import type { Profile, Units } from '@catkin/core/account/account';
import type { Findings } from '@catkin/core/report/analysis/findings';
import { graphOf } from '@catkin/core/report/graph';
import type { TriggerReport } from '@catkin/core/report/report';
import { countSymptoms } from '@catkin/core/report/symptom-counts';
import { characterCount } from '@catkin/core/text/characters';
import { momentOn, timeOfMoment } from '@catkin/core/time/local-time';
import { PALETTES } from '../../constants/colors';
import { factorPhrase, figure, measure, shortName } from '../../i18n/air';
import { capitalised, listed } from '../../i18n/common';
import { dateText } from '../../i18n/dates';
import { handoutText, reportText } from '../../i18n/report';
import { exportText, profileText } from '../../i18n/settings';
import { symptomName } from '../../i18n/symptoms';
import { concludeFrom, gradePhrase } from '../../i18n/verdict';
import type { AccountContext } from '../account-context';
import { graphSvg } from './graph-svg';
import { markup, type Markup } from './markup';

/** What fits on the second page, even in full-width characters. */
const NOTE_LINES = 48;
const CHARACTERS_PER_LINE = 50;

const { text, secondary, hairline, tint, accent, bands } = PALETTES.light;
const STYLE = markup`<style>
  @page { size: A4; margin: 14mm }
  body { margin: 0; font: 12px/1.4 Inter, -apple-system, Roboto, sans-serif; color: ${text}; overflow-wrap: anywhere }
  * { -webkit-print-color-adjust: exact }
  h1 { font-size: 20px; margin: 0 } h2 { font-size: 13px; margin: 14px 0 4px; break-after: avoid } p { margin: 3px 0 }
  .aside, th { color: ${secondary}; font-weight: normal }
  .verdict { background: ${tint}; border-radius: 8px; padding: 10px 14px; margin-top: 12px }
  .verdict h2 { font-size: 16px; margin: 0 0 4px } .verdict b { color: ${accent} }
  .columns { display: flex; gap: 28px } .columns > div { flex: 1 }
  table { width: 100%; border-collapse: collapse } tr { break-inside: avoid }
  th, td { text-align: left; vertical-align: top; padding: 3px 8px 3px 0; border-bottom: 1px solid ${hairline} }
  .notes { font-size: 11px } .notes td:first-child { white-space: nowrap; width: 90px; color: ${secondary} }
</style>`;

interface Handout {
  report: TriggerReport;
  profile: Profile;
  units: Units;
}

function table(columns: readonly string[], rows: readonly (readonly (string | number)[])[]): Markup {
  return markup`<table>
    <tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr>
    ${rows.map((row) => markup`<tr>${row.map((cell) => markup`<td dir="auto">${cell}</td>`)}</tr>`)}
  </table>`;
}

function graphSection({ report, units }: Handout, findings: Findings): Markup {
  const factor = (findings.verdict ?? findings.culprits[0])?.factor ?? null;
  const graph = graphOf(report, factor);
  const backdrop =
    factor &&
    graph.factorPeak !== null &&
    reportText.dailyMean(shortName(factor), measure(factor, graph.factorPeak, units));
  return markup`<h2>${reportText.graph(factor)}</h2>${graphSvg(graph)}
    <p class="aside"><span style="color: ${accent}">●</span> ${reportText.severity}
      ${backdrop && markup`&ensp;<span style="color: ${bands[3].mark}">■</span> ${backdrop}`}</p>
    <p class="aside">${reportText.graphSummary(report.days)}</p>`;
}

function tablesSection({ report }: Handout, findings: Findings): Markup {
  const culprits = findings.culprits.map((culprit) => [
    capitalised(factorPhrase(culprit.factor)),
    culprit.score.toFixed(2),
    gradePhrase(culprit),
  ]);
  const exposure = report.exposure.map(({ factor, personal, area }) => [
    shortName(factor),
    figure(personal),
    area === null ? reportText.noData : figure(area),
  ]);
  const symptoms = countSymptoms(report).map(({ type, logs, dates, severe }) => [
    symptomName[type],
    logs,
    dates.size,
    severe,
  ]);
  return markup`<div class="columns">
    <div>
      <h2>${reportText.culprits}</h2>
      ${culprits.length > 0 ? table(handoutText.culpritColumns, culprits) : markup`<p>${reportText.noCulprits(findings)}</p>`}
      ${exposure.length > 0 && markup`<h2>${reportText.exposure}</h2>${table(handoutText.exposureColumns, exposure)}`}
    </div>
    <div><h2>${handoutText.symptoms}</h2>${table(handoutText.symptomColumns, symptoms)}</div>
  </div>`;
}

/** The latest notes, as many as fit. */
function notesSection({ report }: Handout): Markup | false {
  const noted = report.logs.filter(({ note }) => note);
  const rows: string[][] = [];
  let linesLeft = NOTE_LINES;
  for (const log of noted) {
    const note = log.note ?? '';
    linesLeft -= Math.ceil(characterCount(note) / CHARACTERS_PER_LINE);
    if (linesLeft < 0) break;
    rows.push([`${dateText.dayMonth(log.localDate)}, ${timeOfMoment(log)}`, note]);
  }
  return (
    rows.length > 0 &&
    markup`<h2>${handoutText.notes}</h2>
    <div class="notes">${table([], rows)}</div>
    ${noted.length > rows.length && markup`<p class="aside">${handoutText.moreNotes(noted.length - rows.length)}</p>`}`
  );
}

/** One or two pages for a doctor, about one person and period. */
function handoutHtml(handout: Handout, findings: Findings): string {
  const { report, profile, units } = handout;
  const { badge, headline, details } = concludeFrom(findings, profile.name, units);
  const facts = [
    handoutText.period(report.days[0]?.date ?? '', report.days.at(-1)?.date ?? ''),
    listed([...new Set(report.places.map(({ name }) => name))]),
    ...(profile.hasAsthma ? [profileText.asthma] : []),
  ];
  return markup`<!doctype html><html lang="en"><meta charset="utf-8">
    <title>${handoutText.title(profile.name)}</title>${STYLE}
    <h1>${handoutText.title(profile.name)}</h1>
    <p class="aside">${facts.join(' · ')}</p>
    <div class="verdict">
      ${badge && markup`<b>${badge}</b>`}<h2>${headline}</h2>
      <p>${details.join(' ')}</p><p class="aside">${reportText.disclaimer}</p>
    </div>
    ${graphSection(handout, findings)}${tablesSection(handout, findings)}${notesSection(handout)}
    <h2>${handoutText.method}</h2><p class="aside">${handoutText.methodBody}</p>
    <p class="aside">${reportText.credit(report.credits)}. ${handoutText.madeBy}</p>
  </html>`.text;
}

export async function shareHandout({ device }: AccountContext, handout: Handout): Promise<void> {
  const { findings } = handout.report;
  if (!findings) throw new Error('A report without its area’s history has nothing to share.');
  const fileName = exportText.fileName('report', handout.profile.name, momentOn(device.clock).localDate);
  await device.sharing.sharePdf(`${fileName}.pdf`, handoutHtml(handout, findings));
}
