export const chanceOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export const logOddsOf = (chance: number) => Math.log(chance / (1 - chance));
