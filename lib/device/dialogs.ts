type ConfirmRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

type DialogOption<Value> = { label: string; value: Value; isDestructive?: boolean };

export type ChooseRequest<Value> = {
  title: string;
  message?: string;
  /** At most two: an Android alert has three buttons, and one cancels. Use a sheet for more. */
  options: [DialogOption<Value>] | [DialogOption<Value>, DialogOption<Value>];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
};

export type Dialogs = {
  /** Resolves to false if the user cancels. */
  confirm(request: ConfirmRequest): Promise<boolean>;
  /** Resolves to the value of the selected option, or null if the user cancels. */
  choose<Value extends string>(request: ChooseRequest<Value>): Promise<Value | null>;
};

/** Returns Dialogs in which a confirmation is a call to `choose` with one option. */
export function createDialogs(choose: Dialogs['choose']): Dialogs {
  return {
    choose,
    async confirm({ confirmLabel, isDestructive, ...request }) {
      const value = await choose({
        ...request,
        options: [{ label: confirmLabel, value: 'confirm', isDestructive }],
      });
      return value === 'confirm';
    },
  };
}
