export function ProgressMonitor() {
  return null;
}
