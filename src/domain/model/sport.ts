export const SPORTS = ['swim', 'bike', 'run', 'strength'] as const;
export type Sport = (typeof SPORTS)[number];

/** `other` is cross-training: it adds load but is never generated. */
export const ACTIVITY_KINDS = [...SPORTS, 'other'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const SESSION_KINDS = [...ACTIVITY_KINDS, 'recovery'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];
