export const SORT_FIELD_LABELS = { title: 'Title', artist: 'Artist', duration: 'Duration' };
export const SORT_DIRECTION_LABELS = { asc: 'Ascending', desc: 'Descending' };
