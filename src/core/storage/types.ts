/** `Model` as SQLite returns it: each boolean is the integer 0 or 1. */
export type SqlRow<Model> = {
  [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key];
};
