/** Each native picker, and Android's share sheet, refuses to open while its last call is unanswered. */
export const isPickerBusy = (error: unknown) =>
  /_IN_PROGRESS$/.test(String((error as { code?: unknown } | null)?.code));
