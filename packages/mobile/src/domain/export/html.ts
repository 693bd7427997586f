/** Markup that `html` built, and that is therefore safe to insert as is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | false | null | undefined | Content[];

function renderContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, so that text cannot become markup. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  );
}
