export { TabsLayout as default } from '@/providers/TabsLayout';
