export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function listed(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const LONG_NAME_CHARACTERS = 16;

/** For titles and tags, where a long name gives way to its first part. */
export function briefName(name: string): string {
  return name.length > LONG_NAME_CHARACTERS ? name.split(/[\s-]/)[0] || name : name;
}

export const commonText = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  undo: 'Undo',
  undone: 'Undone',
  retry: 'Try again',
  loading: 'Loading',
  offline: 'You’re offline',
  notStored: 'That could not be saved on this phone. Check its free space and try again.',
  characters: (used: number, most: number): string => `${used} of ${most}`,
  tabs: { today: 'Today', forecast: 'Forecast', cities: 'Cities', history: 'History' },
  broken: {
    title: 'Catkin could not open',
    body: 'Nothing has been deleted. If trying again does not help, restart or update the app.',
  },
  discard: {
    title: 'Discard your changes?',
    body: 'What you changed here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  person: {
    choose: 'Whose diary?',
    switchFrom: (name: string): string => `${name}, switch person`,
    add: 'Add a person',
  },
};
