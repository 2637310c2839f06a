import { matchesOf, type Stretch, stretchOf } from '../../language/pattern';
import type { Block, Cell, Paragraph } from '../../layout/blocks';
import type { Glyph } from '../../page';
import type { Draft } from '../draft';
import { type Statement, statementOf } from '../outline/statement';
import { type Span, spanOf } from '../span';

/** A paragraph, in its table's cell if it has one. */
export interface Passage {
  span: Span;
  paragraph: Paragraph;
  block: Block;
  cell?: Cell;
}

/** A Latin word, a run of digits, or any other one character. Its stretch is in its passage's span. */
export interface Token extends Stretch {
  text: string;
  passage: Passage;
}

const TOKEN = /[a-z]+|\d+|[^ ]/giu;

function passagesOf(block: Block): Passage[] {
  if (block.type === 'paragraph') return [{ span: spanOf(block), paragraph: block, block }];
  return block.cells
    .toSorted((a, b) => a.row - b.row || a.column - b.column)
    .flatMap((cell) => cell.paragraphs.map((paragraph) => ({ span: spanOf(paragraph), paragraph, block, cell })));
}

export const glyphsOf = ({ letters }: Span): Glyph[] =>
  letters.flatMap(({ paragraph, at }) => paragraph.glyphs[at] ?? []);

/** Every word of a notice in reading order, whatever the rules made of it, and the way back from the rules' spans. */
export class Tokens {
  readonly list: Token[];
  /** The outline's, and one for each paragraph that it passed over, such as the title and the headings. */
  readonly statements: Statement[];
  private readonly byGlyph = new Map<Glyph, number[]>();
  private readonly statementAt: (Statement | undefined)[] = [];

  constructor({ blocks, notice, calendar }: Draft) {
    this.list = blocks
      .flatMap(passagesOf)
      .flatMap((passage) =>
        matchesOf(passage.span.text, TOKEN).map((match) => ({ ...stretchOf(match), text: match[0], passage })),
      );
    for (const [index, { passage, start, end }] of this.list.entries())
      for (const glyph of glyphsOf({ text: '', letters: passage.span.letters.slice(start, end) }))
        this.byGlyph.set(glyph, [...(this.byGlyph.get(glyph) ?? []), index]);

    this.statements = [...notice.statements];
    for (const statement of notice.statements)
      for (const span of [statement.span, statement.line.label?.span, statement.row?.dateSpan])
        for (const index of span ? this.of(span) : []) this.statementAt[index] ??= statement;
    const outlined = new Set(this.list.filter((_, index) => this.statementAt[index]).map(({ passage }) => passage));
    const headed = new Map(
      notice.sections.map((section) => [section.heading?.letters[0]?.paragraph, section] as const),
    );
    let last: Statement | undefined;
    for (const [index, { passage }] of this.list.entries()) {
      const { span, paragraph } = passage;
      if (!outlined.has(passage)) {
        const section = headed.get(paragraph) ?? last?.section ?? (notice.sections[0] as Statement['section']);
        const line = { span, paragraph, bullet: '', label: null, hanging: false };
        const order = headed.get(paragraph)?.statements[0]?.order ?? last?.order ?? 0;
        last = statementOf(span, { line, label: null, section, row: null, order }, calendar);
        this.statements.push(last);
        outlined.add(passage);
      }
      // A bullet belongs with the words after it.
      const isFirst = this.list[index - 1]?.passage !== passage && last?.line.paragraph !== paragraph;
      last = this.statementAt[index] ?? (isFirst ? this.nextStatement(index) : last);
      this.statementAt[index] = last;
    }
  }

  private nextStatement(from: number): Statement | undefined {
    let index = from;
    while (!this.statementAt[index] && index < this.list.length) index++;
    return this.statementAt[index];
  }

  /** The tokens that print a span, in the span's order. */
  of(span: Span): number[] {
    return [...new Set(glyphsOf(span).flatMap((glyph) => this.byGlyph.get(glyph) ?? []))];
  }

  statementOf(index: number): Statement {
    return this.statementAt[index] as Statement;
  }
}
