package main

import (
	"math/rand/v2"
	"strings"
	"unicode"
)

// commonStemShare is the share of names that repeat throughout a language, such as Bald Mountain.
const commonStemShare = 0.2

// language holds the parts of names. A pattern has * in place of the stem.
type language struct {
	patterns, commonStems, onsets, vowels, codas []string
}

var (
	english = newLanguage("* Hill,Mount *,* Mountain,* Peak,* Butte,* Knob,Little * Mountain,North * Peak,*'s Dome",
		"bald black round bear red sugarloaf pine eagle green lookout table signal", "b m c w h r l d s t p g br st sh f n k ch cr th", "a e o i u ea oo", "n r ll ck ton ley s rd")
	german = newLanguage("*berg,*kopf,*spitze,*kogel,*stein,*horn,Großer *,Hohe *wand,Kleiner *kopf,*",
		"rot schwarz hoch galgen kreuz sonn gams weiß schaf eich mitter hirsch", "h b r g w l k s sch m t st f z d br gr pf n", "a e i o ei u au ö ü ä", "n r l ch ls tz rn ng")
	french = newLanguage("Mont *,Pic de *,Pointe de *,Le *,Tête de *,Puy *,Aiguille de *,Roc de la *",
		"blanc rouge noir aigle ours midi", "b ch m r l v c t p g s f gr d", "a e ou i é o au è ai", "n r l s x t")
	italian = newLanguage("Monte *,Cima *,Punta *,Poggio *,Colle *,Pizzo di *,Corno del *",
		"nero rosso alto croce castello rotondo", "c m r l t s p v b g n f z br", "a o e i u ia", "no lla tto ra ne")
	spanish = newLanguage("Cerro *,Cerro El *,Cerro La *,Loma *,Pico *,Nevado *,Volcán *,Alto de *",
		"negro colorado grande blanco redondo verde prieto azul", "c m t p l r s ch g b n hu ll qu j ñ", "a o i e u á ue", "n s l r ca do")
	norwegian = newLanguage("*fjellet,*åsen,*haugen,*berget,*tinden,*nuten,Store *tind,*høa",
		"stor svart blå grå rund lang kvit", "s h b k r l v t g st sk m bj fl n", "a e o i u ø å y ei", "n r l s ng rd")
	slavic = newLanguage("Gora *,*,* Vrh,Veliki *,* Brdo,Гора *,Sopka *",
		"crni golaya gradina ostraya belaya лысая острая", "k b v g r s m d l t p z č kr š", "a o e i u", "ica ov ak ina aya ik")
	persian = newLanguage("Kūh-e *,* Ghar,* Dağı,* Tepe,Jabal *,* Sar",
		"sīāh sefīd sorkh zard tor kara", "s k b m sh d g t kh z r q ch n", "a ā e ī o ū", "n r b k sh d")
	chinese = newLanguage("* Shan,* Ling,* Feng,* Jian,* Ri,* Himal",
		"da bai long qing ma", "sh l d h j x zh b t y m g q ch", "a i ao u an ang ong ia ei", "zi tou men")
	japanese = newLanguage("*-yama,*-san,*-dake,*-bong,* Mori",
		"maru taka ō asahi atago", "k t m s n h sh y r g ts", "a i o u e ō", "n ga no")
	indonesian = newLanguage("Gunung *,Bukit *,Pasir *,Buntu *,Dolok *",
		"batu besar tinggi api", "b t s k m p l r g j n w", "a u i e o", "ng n r h k")
)

func newLanguage(patterns, commonStems, onsets, vowels, codas string) language {
	return language{
		strings.Split(patterns, ","), strings.Fields(commonStems), strings.Fields(onsets), strings.Fields(vowels), strings.Fields(codas),
	}
}

func (l language) generateName(random *rand.Rand) string {
	stem := []rune(l.generateStem(random))
	stem[0] = unicode.ToUpper(stem[0])
	return strings.Replace(selectSkewed(random, l.patterns), "*", string(stem), 1)
}

func (l language) generateStem(random *rand.Rand) string {
	if random.Float64() < commonStemShare {
		return selectSkewed(random, l.commonStems)
	}
	var stem strings.Builder
	for range 2 + random.IntN(2) {
		stem.WriteString(selectSkewed(random, l.onsets) + selectSkewed(random, l.vowels))
	}
	if random.IntN(2) == 0 {
		stem.WriteString(selectSkewed(random, l.codas))
	}
	return stem.String()
}

// selectSkewed returns earlier values more often.
func selectSkewed(random *rand.Rand, values []string) string {
	return values[min(random.IntN(len(values)), random.IntN(len(values)))]
}
