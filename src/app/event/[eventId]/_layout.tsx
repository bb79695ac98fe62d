export { EventTabsLayout as default } from '../../../features/dashboard/event-tabs-layout';
