import { StyleSheet } from 'react-native';
import {
  longPressButton,
  openActiveEvent,
  openTab,
  pressButton,
  renderApp,
  screen,
} from './support/render-app';

async function openEventTab(name: string, ...buttonNames) {
  await openActiveEvent();
  await openTab(name);
  for (const buttonName of buttonNames) await pressButton(buttonName);
}

const SCREENS = [
  { name: 'empty events', scenario: 'empty' },
  { name: 'events', scenario: 'mid-taper' },
  {
    name: 'dashboard',
    scenario: 'ill',
    prepare: () => openEventTab('Today', 'Skip today’s training'),
  },
  {
    name: 'log sheet',
    scenario: 'unlogged',
    prepare: () => openEventTab('Today', 'Log past sessions'),
  },
  {
    name: 'event editor',
    scenario: 'build',
    prepare: () =>
      openEventTab('Today', 'Event menu', 'Edit event', 'Shape the plan', /^Race type/),
  },
  {
    name: 'plan and adjust sheet',
    scenario: 'build',
    prepare: () => openEventTab('Plan', 'Adjust week'),
  },
  {
    name: 'session actions',
    scenario: 'build',
    prepare: () => openEventTab('Plan').then(() => longPressButton(/^Long run/)),
  },
  { name: 'session editor', scenario: 'build', prepare: () => openEventTab('Plan', /^Long run/) },
  { name: 'trends', scenario: 'build', prepare: () => openEventTab('Trends') },
  { name: 'notes', scenario: 'mid-taper', prepare: () => openEventTab('Notes', 'Filter by tag') },
  {
    name: 'race review',
    scenario: 'done',
    prepare: () => openEventTab('Today', 'Review your race'),
  },
  {
    name: 'taper comparison',
    scenario: 'done',
    prepare: () => openEventTab('Today', 'Compare tapers'),
  },
  ...['/check-in', '/check-in-history', '/note', '/settings', '/erase'].map((url) => ({
    name: url,
    scenario: 'build',
    url,
  })),
];

function listPressables() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      (props.onClick ?? props.onResponderGrant) !== undefined &&
      type !== 'TextInput' &&
      !type.startsWith('RNSVG'),
  );
}

describe.each(SCREENS)('$name', ({ prepare, ...options }) => {
  test('gives every pressable a role, a label and a height of 48', async () => {
    await renderApp(options);
    await prepare?.();

    const pressables = listPressables().map(({ props }) => {
      const { minHeight = 0, height = 0 } = StyleSheet.flatten(props.style) ?? {};
      return {
        role: props.role ?? props.accessibilityRole,
        label: props.accessibilityLabel ?? props['aria-label'],
        height: Math.max(minHeight, height),
      };
    });

    expect(pressables).not.toEqual([]);
    expect(pressables.filter(({ role, label, height }) => !role || !label || height < 48)).toEqual(
      [],
    );
  });
});
