import type { Cells } from '../model/network.ts';
import { HEATS } from '../model/weights.ts';
import { chanceOf, logOddsOf } from './odds.ts';

/** A place on the heat map, which has two points across and two down for each of the network's cells. */
export interface Point {
  column: number;
  row: number;
}

/** A peak is the highest point within this many others. */
const REACH = 2;

/** The chance of a pill's middle at each point of a view. */
export class HeatMap {
  private readonly columns: number;
  private readonly rows: number;
  private readonly logOdds: Float32Array;

  constructor(cells: Cells) {
    this.columns = 2 * cells.columns;
    this.rows = 2 * cells.rows;
    this.logOdds = new Float32Array(this.columns * this.rows);
    HEATS.forEach((quarter, index) => {
      const read = cells.reader(quarter);
      for (let row = index >> 1; row < this.rows; row += 2) {
        for (let column = index & 1; column < this.columns; column += 2)
          this.logOdds[row * this.columns + column] = read(column >> 1, row >> 1);
      }
    });
  }

  scoreAt({ column, row }: Point): number {
    return chanceOf(this.logOdds[row * this.columns + column]);
  }

  peaksAbove(score: number): Point[] {
    const least = logOddsOf(score);
    const peaks: Point[] = [];
    for (let row = 0; row < this.rows; row++) {
      for (let column = 0; column < this.columns; column++) {
        const heat = this.logOdds[row * this.columns + column];
        if (heat >= least && this.allAround({ column, row }, (other) => other <= heat))
          peaks.push({ column, row });
      }
    }
    return peaks;
  }

  /** The middle of a peak's top, which may lie between points. */
  middleOf(peak: Point): Point {
    let [columns, rows, total] = [0, 0, 0];
    this.allAround(peak, (heat, column, row) => {
      const weight = chanceOf(heat) ** 3;
      columns += weight * column;
      rows += weight * row;
      total += weight;
      return true;
    });
    return { column: columns / total, row: rows / total };
  }

  /** The lowest score on the line between two points. */
  valleyBetween(from: Point, to: Point): number {
    const [across, down] = [to.column - from.column, to.row - from.row];
    const steps = Math.max(Math.abs(across), Math.abs(down));
    let lowest = 1;
    for (let step = 1; step < steps; step++) {
      const [column, row] = [from.column + (across * step) / steps, from.row + (down * step) / steps];
      lowest = Math.min(lowest, this.scoreAt({ column: Math.round(column), row: Math.round(row) }));
    }
    return lowest;
  }

  private allAround(
    { column, row }: Point,
    holds: (heat: number, column: number, row: number) => boolean,
  ): boolean {
    for (let y = Math.max(0, row - REACH); y <= Math.min(this.rows - 1, row + REACH); y++) {
      for (let x = Math.max(0, column - REACH); x <= Math.min(this.columns - 1, column + REACH); x++) {
        if (!holds(this.logOdds[y * this.columns + x], x, y)) return false;
      }
    }
    return true;
  }
}
