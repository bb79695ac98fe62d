// Imported one by one: the package's index would bundle thousands of icons.
import IconActivity from '@tabler/icons-react-native/IconActivity';
import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconApple from '@tabler/icons-react-native/IconApple';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconBandage from '@tabler/icons-react-native/IconBandage';
import IconBarbell from '@tabler/icons-react-native/IconBarbell';
import IconBattery1 from '@tabler/icons-react-native/IconBattery1';
import IconBike from '@tabler/icons-react-native/IconBike';
import IconCalendarMonth from '@tabler/icons-react-native/IconCalendarMonth';
import IconCalendarShare from '@tabler/icons-react-native/IconCalendarShare';
import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconDatabaseExport from '@tabler/icons-react-native/IconDatabaseExport';
import IconDatabaseImport from '@tabler/icons-react-native/IconDatabaseImport';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconFileExport from '@tabler/icons-react-native/IconFileExport';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconFilter from '@tabler/icons-react-native/IconFilter';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconHeartbeat from '@tabler/icons-react-native/IconHeartbeat';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconMassage from '@tabler/icons-react-native/IconMassage';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconNotes from '@tabler/icons-react-native/IconNotes';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlane from '@tabler/icons-react-native/IconPlane';
import IconPlayerSkipForward from '@tabler/icons-react-native/IconPlayerSkipForward';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import IconRun from '@tabler/icons-react-native/IconRun';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconStar from '@tabler/icons-react-native/IconStar';
import IconSun from '@tabler/icons-react-native/IconSun';
import IconSwimming from '@tabler/icons-react-native/IconSwimming';
import IconTargetArrow from '@tabler/icons-react-native/IconTargetArrow';
import IconThermometer from '@tabler/icons-react-native/IconThermometer';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconTrendingDown from '@tabler/icons-react-native/IconTrendingDown';
import IconTrendingUp from '@tabler/icons-react-native/IconTrendingUp';
import IconTrophy from '@tabler/icons-react-native/IconTrophy';
import IconX from '@tabler/icons-react-native/IconX';

export const ICONS = {
  add: IconPlus,
  adjust: IconAdjustmentsHorizontal,
  back: IconChevronLeft,
  backup: IconDatabaseExport,
  bike: IconBike,
  calendar: IconCalendarMonth,
  check: IconCheck,
  checkIn: IconHeartbeat,
  checklist: IconListCheck,
  close: IconX,
  collapse: IconChevronUp,
  delete: IconTrash,
  duplicate: IconCopy,
  edit: IconPencil,
  expand: IconChevronDown,
  exportFile: IconFileExport,
  filter: IconFilter,
  flag: IconFlag,
  forward: IconChevronRight,
  history: IconHistory,
  ill: IconThermometer,
  importFile: IconFileImport,
  info: IconInfoCircle,
  injury: IconBandage,
  lock: IconLock,
  lowBattery: IconBattery1,
  massage: IconMassage,
  menu: IconDots,
  move: IconCalendarShare,
  notes: IconNotes,
  nutrition: IconApple,
  other: IconActivity,
  recovery: IconMoon,
  remove: IconMinus,
  repeat: IconRepeat,
  restore: IconDatabaseImport,
  run: IconRun,
  settings: IconSettings,
  skip: IconPlayerSkipForward,
  star: IconStar,
  strength: IconBarbell,
  swim: IconSwimming,
  target: IconTargetArrow,
  today: IconSun,
  travel: IconPlane,
  trendDown: IconTrendingDown,
  trendUp: IconTrendingUp,
  trends: IconChartLine,
  trophy: IconTrophy,
  undo: IconArrowBackUp,
  warning: IconAlertTriangle,
};

export type IconName = keyof typeof ICONS;
