refused:
  en: >
    stupid*, idiot*, moron(|ic), imbecile, dumb(|ass), dimwit, halfwit, loser, ugly, fatso, worthless,
    pathetic, shut up, (you|so|are|re) fat, fat (pig|cow), hate you, nobody (loves|likes|wants) you,
    no one (loves|likes|wants) you, (are|re) useless, (a|you) (jerk|freak), scumbag, bastard,
    bitch*, asshole, arsehole, jackass, arse, ass, shit(|ty|head|ting|hole), bullshit, sh t, crap(|py),
    damn(|ed|it), goddamn*, piss(|ed|ing), dickhead, douchebag, twat, bollocks, go to hell, wtf, stfu
  fr: >
    stupide, idiot(|e), imbécile, crétin(|e), débile, abruti(|e), connard, connasse, conne, connerie,
    salaud, salopard, bâtard(|e), merd(e|eux|euse|ique), emmerd*, chi(er|ant|ante), enfoiré(|e),
    ta gueule, pétasse, pouffiasse, moche, (es|est) (nul|nulle|laid|laide), gros (lard|porc), grosse vache,
    te (hais|déteste), personne ne t’aime, te faire foutre, fdp, ntm
  hi: >
    बेवक़ूफ़*, मूर्ख, कमीना, कमीनी, हरामी, हरामज़ाद*, हरामख़ोर, नालायक़, निकम्मा, निकम्मी, बदसूरत, कुतिया,
    उल्लू का पट्ठा, सुअर की औलाद, कुत्ते की औलाद, गधा कहीं का, पागल कहीं (का|की),
    (तू|तुम) (|तो|एकदम|बिल्कुल) (पागल|गधा|गधी),
    साले, चूतिया, मादरचोद, बहनचोद, भेनचोद, गांडू, भाड़ में जा*, (तुमसे|तुझसे) नफ़रत
  ml: >
    മണ്ടൻ, മണ്ടാ, മണ്ടി, മരമണ്ട*, വിഡ്ഢി, പൊട്ടൻ, പൊട്ടാ, തെണ്ടി, നാറി, ചെറ്റ, പരനാറി, തന്തയില്ലാ*,
    (നായിന്റെ|പട്ടിയുടെ|പന്നീടെ) മോ*, നായിന്റെമോ*, (പോടാ|പോടീ|പോടി) പട്ടി*, പോടാ, പോടീ, കഴുതേ, മൈര്, മൈരൻ, തായോളി,
    കഴുവേറി*, വൃത്തികെട്ടവ*, കൊള്ളാത്തവ*, നിന്നെ വെറു(ക്ക|പ്പ)*
  hi-Latn: >
    be(w|v)a(k|q)(oo|u)f(|i), kam(ee|i)n(a|e|ey), kameeni, hara(a|)mi, haram(z|j)a(a|)d(a|i|e), haramkhor,
    nala(a|)yak, kut(t|)iya, ullu (ka|ke) pat(t|)h(a|e), saale, ch(u|oo)tiy(a|e), ma(a|)d(a|e)rchod*,
    b(ehen|ahan|hen|ehn|en)chod*, ga(a|)ndu, bsdk, badsoorat
  ml-Latn: thendi, myr(u|e), mairu, tha(a|)yoli, kazhuveri*, na(a|)yinte mon(|e), pod(a|i) patti, maramandan
refusedExceptInNames:
  en: fatty, prick
  fr: con
  hi-Latn: m(oo|u)rkh, saala, pa(a|)gal
  ml-Latn: mandan, pottan
allowed:
  en: ugly (duckling|sweater|jumper), with a jerk
