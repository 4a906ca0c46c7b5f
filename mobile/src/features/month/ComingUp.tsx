export function ComingUp() {
  return null;
}
