/** Every file of an operation lies below this directory of the file store. */
export function getOperationDirectory(operationId: string): string {
  return `operations/${operationId}`;
}

export function getAudioDirectory(operationId: string): string {
  return `${getOperationDirectory(operationId)}/audio`;
}
