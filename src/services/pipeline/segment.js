// A segment, `{ text, isPending, glossaryId }`, is a part of a text: either pending source text, or finished output.
import { hasLetters } from './rules';

/** Returns `text` as a pending segment between its surrounding whitespace. Text without letters is finished. */
export function createSegments(text) {
  if (!hasLetters(text)) {
    return [{ text }];
  }
  const content = text.trim();
  const start = text.indexOf(content);
  return [
    { text: text.slice(0, start) },
    { text: content, isPending: true },
    { text: text.slice(start + content.length) },
  ];
}

/** Returns the spans of `separators` as finished segments, and the text between them as pending segments. */
export function splitAtMatches(text, separators) {
  const segments = [];
  let start = 0;
  for (const separator of separators) {
    segments.push(...createSegments(text.slice(start, separator.start)));
    segments.push({ text: text.slice(separator.start, separator.end) });
    start = separator.end;
  }
  return [...segments, ...createSegments(text.slice(start))];
}

/** Replaces each pending segment with the result of `expand`, unless that is null. */
export function expandPending(segments, expand) {
  return segments.flatMap(
    segment => (segment.isPending && expand(segment.text)) || [segment],
  );
}

export function listPendingTexts(segments) {
  return segments.filter(({ isPending }) => isPending).map(({ text }) => text);
}
