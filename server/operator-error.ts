/** A problem that whoever runs a command can put right. It is printed without a stack. */
export class OperatorError extends Error {}
