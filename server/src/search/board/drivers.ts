import {topRatedScore, type Person} from '@carpool/core';
import {Numbering} from './numbering';

export type DriverRow = Person & {barred: boolean};

/** The people who have open trips, by number. */
export class Drivers {
  readonly numbers = new Numbering<string>();
  readonly cards: Person[] = [];
  readonly scores: number[] = [];
  /** Suspended or deleted. */
  readonly barred = new Set<number>();
  private readonly tripCounts: number[] = [];
  private readonly sharedTexts = new Map<string, string>();

  put({barred, ...card}: DriverRow): void {
    const no = this.numbers.assign(card.id);
    card.year = this.shared(card.year);
    card.school = this.shared(card.school);
    card.schoolId = this.shared(card.schoolId);
    this.cards[no] = card;
    this.scores[no] = topRatedScore(card.ratingAvg, card.ratingCount);
    this.tripCounts[no] ??= 0;
    if (barred) this.barred.add(no);
    else this.barred.delete(no);
  }

  countTrips(no: number, change: number): void {
    this.tripCounts[no]! += change;
  }

  dropIfIdle(no: number): void {
    if (this.tripCounts[no] === 0) this.numbers.release(this.cards[no]!.id);
  }

  /** One copy of each school's name and id serves all its students. */
  private shared<Text extends string>(text: Text): Text {
    if (!this.sharedTexts.has(text)) this.sharedTexts.set(text, text);
    return this.sharedTexts.get(text) as Text;
  }
}
