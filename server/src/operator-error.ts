/** Something that whoever runs the server must put right. The command prints its message alone, with no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
