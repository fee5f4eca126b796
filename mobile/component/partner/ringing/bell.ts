export { useAlarm as useBell } from '@/services/alarm';
