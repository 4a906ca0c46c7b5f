export function WorkCard() {
  return null;
}
