import { indigoColors, lightColors as colors } from '@/theme/colors';

import { Markup } from './html';

/** Android takes the page margins from `@page`; the exporter passes the same ones to iOS. */
export const PAGE_MARGIN_POINTS = 48;

export const PRINT_STYLES = new Markup(`
  @page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 10.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
  h1, h2, h3, h4, p, ol, ul, dl, dd { margin: 0; }
  h2, h3, h4 { break-after: avoid; }
  p, li { orphans: 3; widows: 3; }
  .text { white-space: pre-wrap; }
  .muted { color: ${colors.textSecondary}; }
  .intact, table, li, .notice, footer { break-inside: avoid; }
  header { padding: 14pt 16pt; border-radius: 6pt; background: ${indigoColors.background}; color: ${indigoColors.text}; }
  header p { color: ${indigoColors.accent}; }
  header p, dt, h4 { font-size: 8pt; font-weight: 700; text-transform: uppercase; }
  h1 { font-size: 18pt; line-height: 1.25; }
  h2 { margin: 16pt 0 6pt; padding-bottom: 3pt; border-bottom: 1.5pt solid ${colors.primary}; font-size: 13pt; }
  h3 { font-size: 11.5pt; }
  h4 { margin: 8pt 0 2pt; color: ${colors.primary}; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 14pt; margin-top: 12pt; }
  dt { color: ${colors.textSecondary}; }
  dd, .lead { font-weight: 600; }
  .entry { margin-top: 12pt; padding-left: 10pt; border-left: 2pt solid ${colors.border}; }
  .evidence { border-left-color: ${colors.accent}; }
  .notice { margin-top: 8pt; padding: 6pt 8pt; border-radius: 4pt; background: ${colors.accentMuted}; }
  ul { padding-left: 14pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  td { padding: 3pt 0; border-bottom: 0.5pt solid ${colors.divider}; vertical-align: top; }
  td.number { width: 18pt; color: ${colors.textSecondary}; }
  td.state { width: 70pt; text-align: right; font-weight: 600; }
  td.not-done { color: ${colors.textSecondary}; font-weight: 400; }
  td.abnormal { color: ${colors.danger}; }
  footer { margin-top: 20pt; padding-top: 6pt; border-top: 0.5pt solid ${colors.border}; color: ${colors.textSecondary}; font-size: 8.5pt; }
`);
