import type { ReactNode } from 'react';
import {
  FRESH_RANGE,
  getFreshnessBand,
  STRAINED_LIMIT,
  type FreshnessBand,
} from '../domain/fitness/freshness';
import { formatSigned } from '../domain/text/format-quantity';
import type { Band } from '../ui/charts/line-chart';
import { Column, Row } from '../ui/layout';
import { Tag } from '../ui/tag';
import { Text } from '../ui/text';

const BANDS: Record<FreshnessBand, Band> = {
  detrained: { from: FRESH_RANGE.max, to: Infinity, label: 'Detrained risk', tone: 'warning' },
  fresh: { from: FRESH_RANGE.min, to: FRESH_RANGE.max, label: 'Fresh', tone: 'success' },
  training: { from: STRAINED_LIMIT, to: FRESH_RANGE.min, label: 'Training', tone: 'info' },
  strained: { from: -Infinity, to: STRAINED_LIMIT, label: 'Strained', tone: 'danger' },
};

/** Chart props that draw all four bands, each tall enough for its label. */
export const FRESHNESS_CHART_PROPS = {
  bands: Object.values(BANDS),
  includedValues: [STRAINED_LIMIT - 4, FRESH_RANGE.max + 4],
  formatTick: formatSigned,
  height: 200,
};

export function describeFreshness(freshness: number): string {
  return `${formatSigned(freshness)}, ${BANDS[getFreshnessBand(freshness)].label}`;
}

interface FreshnessFigureProps {
  label: string;
  value: number | null;
  caption?: string;
  /** Hides the band, for a value that unlogged sessions make unreliable. */
  isUnlabelled?: boolean;
}

export function FreshnessFigure({
  label,
  value,
  caption,
  isUnlabelled = false,
}: FreshnessFigureProps): ReactNode {
  const band = value === null || isUnlabelled ? null : BANDS[getFreshnessBand(value)];
  const valueText = value === null ? '—' : formatSigned(value);
  return (
    <Column
      accessible
      role="group"
      aria-label={[`${label} ${valueText}`, band?.label, caption].filter(Boolean).join(', ')}
      style={{ flexShrink: 1 }}
    >
      <Text variant="label">{label}</Text>
      <Row isWrapping style={{ rowGap: 0 }}>
        <Text variant="title">{valueText}</Text>
        {band && <Tag label={band.label} tone={band.tone} />}
      </Row>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </Column>
  );
}
