export function ActiveOperationBar() {
  return null;
}
