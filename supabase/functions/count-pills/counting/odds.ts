export const chanceOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export const oddsOf = (chance: number) => chance / (1 - chance);

export const logOddsOf = (chance: number) => Math.log(oddsOf(chance));
