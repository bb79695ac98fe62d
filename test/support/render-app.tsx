import { act, fireEvent, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { buildScenario } from '../../dev/scenarios/open-scenario';
import { DependenciesContext, type Dialog, type PickedFile } from '../../src/dependencies';
import { toLocalNoon } from '../../src/domain/dates/local-date';
import { createSequentialId, TODAY } from './builders';
import { openMemoryConnection, type MemoryConnection } from './memory-connection';

export { screen };

type Name = string | RegExp;

interface RenderOptions {
  today?: string;
  url?: string;
  scenario?: string;
  /** A database that earlier actions have filled, as after a restart. */
  connection?: MemoryConnection;
}

/** Runs `emitEvent`, if given, then lets queued writes, navigation and short timers finish. */
export async function settleApp(milliseconds = 50, emitEvent?: () => void) {
  await act(async () => {
    emitEvent?.();
    await jest.advanceTimersByTimeAsync(milliseconds);
  });
}

function DatePickerStub({ onChange, onClose }) {
  function selectDate(date: string) {
    onChange(date);
    onClose();
  }
  return <TextInput aria-label="Picked date" onChangeText={selectDate} />;
}

/** Renders the real routes on the real stores and in-memory SQLite. */
export async function renderApp({
  today = TODAY,
  url = '/',
  scenario,
  connection,
}: RenderOptions = {}) {
  const sqlite = connection ?? (await openMemoryConnection());
  let now = toLocalNoon(today);
  let openDialog: (Dialog<unknown> & { resolve: (value: unknown) => void }) | null = null;
  const dependencies = {
    getNow: () => now,
    createId: createSequentialId,
    openDatabase: jest.fn(async () => sqlite),
    deleteDatabase: jest.fn(async () => {}),
    showDialog: (dialog) =>
      new Promise((resolve) => {
        openDialog = { ...dialog, resolve };
      }),
    DatePicker: DatePickerStub,
    pickFiles: jest.fn(async (): Promise<PickedFile[]> => []),
    shareFile: jest.fn(async () => {}),
    deleteCachedFiles: jest.fn(async () => {}),
    triggerHaptic: jest.fn(),
    setSystemTheme: jest.fn(),
  };
  if (scenario) await buildScenario(scenario, sqlite, dependencies);

  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  await settleApp();

  return {
    connection: sqlite,
    dependencies,
    /** The app notices at its next minute or on returning to the foreground. */
    setNow(instant: Date) {
      now = instant;
    },
    getDialog: () => openDialog,
    /** Presses the open dialog's action `label`, or its cancel button when `label` is null. */
    async answerDialog(label: string | null) {
      const dialog = openDialog;
      const action = dialog?.actions.find((candidate) => candidate.label === label);
      if (!dialog || (label !== null && !action))
        throw new Error(`no open dialog has the action ${label}`);
      openDialog = null;
      dialog.resolve(action ? action.value : null);
      await settleApp();
    },
  };
}

/** A row's label continues with its detail, after a comma. */
function findControl(role: string, name: Name) {
  const [exactMatch] = screen.queryAllByRole(role, { name });
  return (
    exactMatch ??
    screen.getAllByRole(role, {
      name: typeof name === 'string' ? new RegExp(`^${name}, `) : name,
    })[0]
  );
}

async function pressElement(role: string, name: Name) {
  await userEvent.press(findControl(role, name));
  await settleApp();
}

export const pressButton = (name: Name) => pressElement('button', name);
export const selectOption = (name: Name) => pressElement('radio', name);
export const toggleCheckbox = (name: Name) => pressElement('checkbox', name);
export const toggleSwitch = (name: Name) => pressElement('switch', name);
export const openActiveEvent = () => pressButton(/Active · /);

export async function openTab(name: string) {
  await userEvent.press(screen.getByLabelText(name));
  await settleApp();
}

export async function longPressButton(name: Name) {
  await userEvent.longPress(findControl('button', name));
  await settleApp();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function pickDate(date: string) {
  await pressButton(/^Date, /);
  await fillField('Picked date', date);
}
