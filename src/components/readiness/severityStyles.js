export const SEVERITY_STYLES = {
  ok: { tone: 'success', icon: 'checkmark-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  blocking: { tone: 'error', icon: 'close-circle' },
};
