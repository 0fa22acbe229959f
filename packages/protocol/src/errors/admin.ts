export const ADMIN_ERRORS = {
  last_admin: 409,
  already_a_member: 409,
  /** Such as reinstating someone who is not suspended. */
  wrong_member_status: 409,
  /** The organisation has changed since the preview. Nothing was done: preview again. */
  stale_preview: 409,
  group_name_taken: 409,
  /** `details` is a `SeparationConflict`. */
  in_separated_groups: 409,
  too_many_groups: 409,
  /** It holds as many people, groups, memberships or separations as a workspace may. */
  workspace_full: 409,
  /** A grant for someone outside the group. */
  not_in_group: 409,
  forced_exceeds_maximum: 400,
  /** Not a PNG or JPEG by its content, or too many pixels. */
  invalid_logo: 400,
} as const;
