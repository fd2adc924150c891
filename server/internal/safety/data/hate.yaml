refused:
  en: >
    nigg(er|a|ah|az), chink, gook, spic, wetback, raghead, towelhead, paki, darkie, faggot, fag,
    tranny, retard(ed|s), (a|you) retard, spastic, cripple, midget, nazis, nazism, neo nazi, hitler, heil,
    kkk, ku klux klan, white (power|supremacy|supremacist), (master|inferior) race, subhuman,
    racis(t|m), genocide, holocaust, ethnic cleansing, lynch(ed|ing), go back to your (|own) country,
    hate(|d) (|all) (jew|muslim|hindu|christian|sikh|gay|black people|white people|immigrant|foreigner|women|girl|boy),
    are (vermin|inferior)
  fr: >
    nègre, négresse, bougnoul(|e), bicot, youpin(|e), chinetoque, bamboula, pédé, tarlouze, gouine,
    travelo, mongolien(|ne), attardé mental, racis(te|me), nazisme, génocide, race inférieure, sous race,
    sale (arabe|juif|juive|noir|noire|blanc|blanche|race|étranger|musulman),
    (retourne|rentre) dans ton pays, (hais|déteste) les (juif|arabe|musulman|noir|étranger|femme|homo)
  hi: >
    चमार, भंगी, अछूत, नीच (जाति|जात), नीची (जाति|जात), कटुआ, कटुए, काफ़िर, चिंकी लोग, हब्शी, कलूटा, कलूटी,
    हिजड़ा, नस्लवाद*, नरसंहार, हिटलर, (मुसलमान|हिंदू|हिंदु|ईसाई|सिख|दलित) से नफ़रत
  ml: >
    പുലയാടി*, കീഴ്ജാതി*, താഴ്ന്ന ജാതി*, തീണ്ടൽ, അയിത്തം, കാഫിർ, ചാന്തുപൊട്ട്, മന്ദബുദ്ധി, വംശഹത്യ,
    വംശവെറി, ഹിറ്റ്ലർ, (മുസ്ലിങ്ങളെ|ഹിന്ദുക്കളെ|ക്രിസ്ത്യാനികളെ) വെറു*
  hi-Latn: chama(a|)r, bhangi, achh(oo|u)t, neech ja(a|)t(|i), kat(u|w|uw)(a|e), hij(d|r)a, habshi, kal(oo|u)ta
  ml-Latn: p(u|o)laya(a|)di*, mandabud(d|)hi, keezhja(a|)thi
refusedExceptInNames:
  en: nazi, kike, coon, dyke, negro, jihad
  fr: négro
  hi: जिहाद
allowed:
  en: chink of light
  fr: retard, (des|les) retards
