export function csvUpload(content: string | Buffer, options?: unknown) {
  const form = new FormData();
  form.set('file', new Blob([content], { type: 'text/csv' }), 'list.csv');
  if (options) form.set('options', JSON.stringify(options));
  return form;
}
