export const FILE_ERRORS = {
  file_too_large: 413,
  /** The person's files on the server have reached their quota. */
  quota_exceeded: 507,
  /** The message names an upload that has been swept, is used already or is someone else's. */
  attachment_gone: 409,
  /** The bytes are not the file that the message describes. */
  file_damaged: 422,
  export_blocked: 403,
  no_document_system: 409,
  /** The document system's address is inside the network of a hosted server. */
  internal_address: 400,
  /** The saved secret is sent only to the addresses that it was entered for. */
  secret_required: 400,
  /** `details.problem` is a `ConnectionProblem`. The attachment is untouched. */
  export_failed: 502,
} as const;
