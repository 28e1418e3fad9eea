package names

import "strings"

// Kind is the type of a named feature.
type Kind int

// The kinds of named features.
const (
	HighSummit Kind = iota
	Summit
	Hill
	Village
	Hamlet
	Hut
	River
	Stream
	Lake
	Trail
	Lift
	Piste
)

// vocabulary produces names by substituting a stem for the * in a pattern.
type vocabulary struct {
	stems    []string
	patterns map[Kind][]string
}

var german = vocabulary{
	stems: strings.Fields(`
		Adler Ahorn Alpel Amsel Arven Bären Blau Brenn Brunn Dachs Distel Dohlen Drossel Eiben Eisen
		Enzian Erlen Eschen Eulen Falken Farn Feuer Firn Föhren Frost Fuchs Gabel Gams Geiß Glanz Granat
		Grau Gries Hagel Hasel Heide Hirten Holler Jäger Kessel Klamm Kranz Krähen Kristall Kupfer Lärchen
		Latschen Lauter Luchs Marder Marmor Mond Moos Morgen Murmel Mühl Nebel Ochsen Otter Platten Quell
		Raben Rauten Reif Ried Rosen Roß Rötel Salz Sattel Scharten Schiefer Schwalben Senn Sichel Silber
		Speik Sperber Spiegel Stern Sturm Tannen Tauben Tobel Ulmen Wacht Weiden Widder Wiesel Wolken Zirben
		Zunder Alvetsch Falbes Gampel Garnitz Ladun Larsenn Madrun Malfon Pardell Plansen Ravais Rofell
		Saldein Tarnell Tschaval Valsun Verdain Zaluna`),
	patterns: map[Kind][]string{
		HighSummit: {"*spitze", "*horn", "*kogel", "*karspitze", "*wand", "*turm", "*stock", "*grat", "*zahn"},
		Summit:     {"*kopf", "*stein", "*joch", "*kogel", "*spitze", "*eck", "*fluh", "*schrofen", "*kamm"},
		Hill:       {"*berg", "*bichl", "*höhe", "*köpfl", "*nock", "*riegel"},
		Village:    {"*au", "*bruck", "*dorf", "*hofen", "*kirchen", "*feld", "*wang"},
		Hamlet:     {"*hof", "*reith", "*boden", "*lehen", "*gschwend"},
		Hut:        {"*hütte", "*karhütte", "*haus", "*jochhütte"},
		River:      {"*ache"},
		Stream:     {"*bach", "*graben"},
		Lake:       {"*see"},
		Trail:      {"*steig", "*weg", "*-Höhenweg"},
		Lift:       {"*lift", "*karlift"},
		Piste:      {"*abfahrt", "*hang", "*piste"},
	},
}

var ladin = vocabulary{
	stems: strings.Fields(`
		Alvra Arlasch Bovaira Brunèl Calvena Ciarnéi Corvetta Dovena Falzèra Fenöra Forcella Fumaira
		Giarüna Grevasa Lavinèr Larjëi Lunèra Malvaira Marüsa Murtaira Nivaira Orsèra Palüda Pradèl Ravetta
		Rossaira Salvùn Sarnèl Sorèra Stelvana Tavrüna Tschiera Valmüra Vedrana Ventaira Zuèla`),
	patterns: map[Kind][]string{
		HighSummit: {"Piz *", "Cima *", "Punta *", "Torre *"},
		Summit:     {"Piz *", "Monte *", "Sas de *", "Corn da *"},
		Hill:       {"Col *", "Muot *", "Dosso *"},
		Village:    {"*", "Plan *"},
		Hamlet:     {"Pra *", "* Dadaint"},
		Hut:        {"Rifugio *", "Chamanna *"},
		River:      {"Ova da *"},
		Stream:     {"Rio *", "Aua da *"},
		Lake:       {"Lai da *"},
		Trail:      {"Senda *", "Alta Via *"},
		Lift:       {"Lift *"},
		Piste:      {"Pista *"},
	},
}

var french = vocabulary{
	stems: strings.Fields(`
		Bellachaux Bérange Brévane Chalune Charvène Combasse Cornaline Darbelle Fenêtral Frêtaz Génépy
		Glaçonne Grésolle Lanchère Lauzanne Léchaude Malatraz Mélèze Morrène Névache Pierrasse Praléry
		Rochebise Roselière Sauvère Séranne Taillève Tournelle Valsorine Vélanne Verdache Vouasse`),
	patterns: map[Kind][]string{
		HighSummit: {"Aiguille de *", "Pointe de *", "Dôme de *", "Dent de *"},
		Summit:     {"Tête de *", "Roc de *", "Mont *", "Pointe de *"},
		Hill:       {"Crêt de *", "Signal de *", "Mont *"},
		Village:    {"*", "*-les-Bains"},
		Hamlet:     {"Praz de *", "Granges de *"},
		Hut:        {"Refuge de *", "Cabane de *"},
		River:      {"Doron de *"},
		Stream:     {"Nant de *", "Torrent de *"},
		Lake:       {"Lac de *"},
		Trail:      {"Sentier de *", "Balcon de *"},
		Lift:       {"* Express"},
		Piste:      {"Piste de *"},
	},
}
