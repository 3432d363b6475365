/** For each list, an identity that is known before the item is saved, and the compared fields. */
const ITEM_FORMATS = {
  presets: ({ slot, name, settings }) => [slot, { name, settings }],
  mixes: ({ name, layers }) => [name.split(' ')[0], { name, layers }],
  songs: ({ assetId, contentHash, title }) => [assetId ?? contentHash, { title }],
  history: ({ providerTrackId, title }) => [providerTrackId, { title }],
};

function createEntry(listName, item) {
  const [identity, fields] = ITEM_FORMATS[listName](item);
  return [`${listName}:${identity}`, fields];
}

export function readListedItems(app) {
  return new Map([
    ...app.presets.getState().presets.map((item) => createEntry('presets', item)),
    ...app.savedMixes.getState().mixes.map((item) => createEntry('mixes', item)),
    ...app.library.getState().sortedSongs.map((item) => createEntry('songs', item)),
    ...app.history.getState().matches.map((item) => createEntry('history', item)),
  ]);
}

export const isListName = (name) => name in ITEM_FORMATS;

/**
 * Predicts the presets, mixes, songs and matches. An edit's optional `saving` is the promise by
 * which the app reports whether it was saved.
 */
export function createRecordModel() {
  let edits = [];

  function addEdit(key, getNextFields, saving) {
    const edit = { key, getNextFields, isSaved: undefined };
    void saving?.then((isSaved) => (edit.isSaved = isSaved));
    edits.push(edit);
  }

  const model = {
    /** For each item, the values that it may have. Undefined stands for an absent item. */
    candidatesByKey: new Map(),
    unreadableKeys: new Set(),

    addItem(listName, item, saving) {
      const [key, fields] = createEntry(listName, item);
      addEdit(key, (current) => current ?? fields, saving);
    },

    updateItem(listName, item, changes, saving) {
      const [key] = createEntry(listName, item);
      addEdit(key, (current) => current && { ...current, ...changes }, saving);
    },

    removeItem(listName, item, saving) {
      const [key] = createEntry(listName, item);
      addEdit(key, () => undefined, saving);
    },

    markUnreadable: (listName, item) => model.unreadableKeys.add(createEntry(listName, item)[0]),

    /** Without a fault every edit applies. With one, an edit without a report may or may not. */
    applyEdits({ hadFault }) {
      for (const { key, getNextFields, isSaved } of edits) {
        const previous = model.candidatesByKey.get(key) ?? [undefined];
        const next = previous.map(getNextFields);
        if (isSaved || !hadFault) model.candidatesByKey.set(key, next);
        else if (isSaved === undefined) model.candidatesByKey.set(key, [...previous, ...next]);
      }
      edits = [];
    },
  };
  return model;
}
