import type { ReactNode } from 'react';
import type { SessionKind, Sport } from '../domain/model/sport';
import { KIND_LABELS } from '../domain/text/session-labels';
import type { ChipOption } from '../ui/fields/chips';
import { Icon, IconBadge } from '../ui/icon';
import { Row } from '../ui/layout';

export function KindBadge({ kind }: { kind: SessionKind }): ReactNode {
  return (
    <IconBadge
      name={kind}
      color={kind === 'other' || kind === 'recovery' ? 'textSecondary' : kind}
    />
  );
}

export function SportIcons({ sports }: { sports: readonly Sport[] }): ReactNode {
  return (
    <Row>
      {sports.map((sport) => (
        <Icon key={sport} name={sport} color={sport} size={20} />
      ))}
    </Row>
  );
}

export function toKindOptions<Kind extends SessionKind>(
  kinds: readonly Kind[],
): ChipOption<Kind>[] {
  return kinds.map((kind) => ({ value: kind, label: KIND_LABELS[kind], icon: kind }));
}
