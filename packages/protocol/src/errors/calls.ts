export const CALL_ERRORS = {
  /** Every place in the conference is taken or being rung. */
  call_full: 409,
  /** The member is in a call already, on this device or another. */
  already_in_call: 409,
  /** Another of the member's devices answered first. */
  answered_elsewhere: 409,
} as const;
