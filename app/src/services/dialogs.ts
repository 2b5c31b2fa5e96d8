export interface Choice<Value> {
  value: Value;
  label: string;
  style?: 'cancel' | 'destructive';
}

export interface Dialog<Value> {
  title: string;
  message?: string;
  /** At most three, with the expected one last. */
  choices: Choice<Value>[];
}

export interface Dialogs {
  /** Gives nothing if the dialog is dismissed. */
  ask: <const Value>(dialog: Dialog<Value>) => Promise<Value | undefined>;
}
