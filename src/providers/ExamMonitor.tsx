export function ExamMonitor() {
  return null;
}
