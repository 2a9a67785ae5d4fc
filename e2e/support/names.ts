export type Names = {
  competition: string;
  /** The signed-in user's display name. */
  user: string;
  players: [string, string, string, string, string, string];
};

export const ORDINARY_NAMES: Names = {
  competition: "Office Table Tennis",
  user: "Maya Chen",
  players: [
    "Priya Nair",
    "Tomás Reyes",
    "Ada Okafor",
    "Jonas Weber",
    "Sofia Rossi",
    "Ken Watanabe",
  ],
};

export const LONG_NAMES: Names = {
  competition: "The Greater Manchester Inter-Office Table Tennis Association",
  user: "Maximiliana Featherstonehaugh-Cholmondel",
  players: [
    "Priyadarshini Venkatanarasimharajuvaripe",
    "Tomás Alejandro de la Cruz y Fernández",
    "Александра Константинопольская",
    "Hubert Wolfeschlegelsteinhausenbergerdor",
    "Nguyễn Thị Phương Thảo Quỳnh Hương",
    "Κωνσταντίνος Παπαδημητρακόπουλος",
  ],
};
