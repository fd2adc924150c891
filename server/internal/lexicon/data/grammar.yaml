# Negates the next known term: "no glasses".
- function: negates-next
  en: >
    no, not, without, never, neither, except, avoid, (don|doesn|isn|hasn)’t, dont, doesnt,
    (not|never|no longer|isn’t) wear(s|ing), (don’t|dont|do not) want, instead of,
    (not|never|nothing) (in|at|on|with), (anything|anywhere) but,
    (don’t|dont|do not) (put|set) (it|the story) (in|at|on)
  fr: sans, pas, ni, aucun(|e), jamais, sauf, (porte|a) plus, (pas|jamais|rien) (dans|sur|avec)
  hi: बिना, बग़ैर, न
  hi-Latn: bina, bagair
# Negates the previous known term: "चश्मा नहीं".
- function: negates-previous
  hi: नहीं, नही, मत, के (बिना|बग़ैर), न (हो|हों), (में|पर|साथ) (नहीं|नही|मत)
  ml: ഇല്ല, ഇല്ലാ*, അല്ല, വേണ്ട, വേണ്ടാ, (വയ്ക്കാ|വെക്കാ|ധരിക്കാ|ഇടാ)റില്ല
  hi-Latn: nahi(|n), nhi, ke (bina|bagair), (mein|par|sath|saath) nahi(|n), mat (dikha|rakh)*
  ml-Latn: illa, illa(a|)th(a|e), alla, venda
# Extends a negation to one more term: "no dogs or cats".
- function: alternative
  en: or, nor
  fr: ou
  hi: या, अथवा
  ml: അല്ലെങ്കിൽ
  hi-Latn: ya
  ml-Latn: allenkil
# Ends the scope of a negation or an adjective. A dislike is a boundary, because a child who "does not
# like baths" needs the story about a bath.
- function: boundary
  en: >
    and, but, with, in, at, on, to, just, only, because, when,
    (doesn’t|doesnt|does not) (like|want), (don’t|do not) like, (won|can)’t, wont, cant, cannot,
    will not, (can’t|cant|cannot) bear, (not|never) (afraid|scared), not at all
  fr: >
    et, mais, avec, dans, sur, juste, seulement, quand, parce, (aime|veut|arrive|peut) pas,
    pas peur
  hi: >
    और, लेकिन, मगर, पर, में, साथ, सिर्फ़, तथा, व, पसंद नहीं,
    (|में|पर|साथ) नहीं (जाना|जात*|चाहत*|आती|लगत*), (में|पर|साथ) नहीं (सोत|नहात)*
  ml: പക്ഷേ, പക്ഷെ, കൂടെ, ഒപ്പം, മാത്രം, പിന്നെ, ഇഷ്ടമല്ല, ഇഷ്ടമില്ല
  hi-Latn: >
    aur, lekin, par, mein, sa(a|)th, sirf, pasand nahi(|n),
    (|mein|par|sath|saath) nahi(|n) (jana|jaana|jat*|jaat*|chaht*|chahat*|ati|aati|lagt*|sot*)
  ml-Latn: pakshe, koode, oppam, ma(a|)thram, pinne
# Compounds that cannot be drawn, although one of their words can.
- function: unknown
  en: >
    fire engine, (fire|police|petrol|gas|bus) station, sea (lion|horse|monster), hot dog,
    (polar|panda|koala) bear, dragon (fly|fruit), (star|jelly) fish, tooth fairy,
    (tree|light|doll) house, (water|theme|car) park, motor (bike|cycle),
    (potty|toilet) train(|ing), snow white, eiffel tower, water (gun|pistol|bottle)
  fr: pomme de terre, (petite souris|fée) des dents, ours polaire, étoile de mer, pistolet à eau
  hi: (पुलिस|बस) स्टेशन, चिड़िया घर, पानी पूरी, ताज महल
  ml: പോലീസ് സ്റ്റേഷൻ
  hi-Latn: chi(d|r)iya ghar, pa(a|)ni puri
  ml-Latn: police stationil
# Words that ask for nothing to be drawn, so the preview does not report them.
- function: ignored
  en: >
    a, an, the, of, for, from, by, about, into, onto, over, under, near, next, behind, beside,
    inside, outside, around, through, up, down, out, off, away, back, as, so, if, then, than, too,
    very, really, also, please, some, any, all, lot, many, more, much, every, each, other, another,
    this, that, these, those, there, here, where, who, what, which, how, why, while, after, before,
    during, again, together, i, me, my, we, us, our, you, your, he, him, his, she, her, it, its,
    they, them, their, own, s, t, d, ll, re, ve, m, is, are, was, were, be, been, being, am, has,
    have, had, having, do, does, did, doing, can, could, will, would, should, may, must, let,
    go(|ing), went, get(|ting), got, mak(e|ing), made, tak(e|ing), took, com(e|ing), came,
    see(|ing), saw, look(|ing), find(|ing), found, meet(|ing), met, visit(|ing|ed), play(|ing|ed),
    help(|ing|ed), learn(|ing), try(|ing), shar(e|ing), wait(|ing), lov(e|ed|ing), lik(e|ed),
    want(|ed), need, liv(e|ing), rid(e|ing), fly(|ing), walk(|ing), run(|ning), jump(|ing),
    eat(|ing), build(|ing), explor(e|ing), watch(|ing), feel(|ing), stay(|ing), say(|ing), tell,
    show, put, set, include, use, call(|ed), named, happen, los(e|ing), giv(e|ing), gave, keep,
    bring, become, think, know, wish, dream(|ing), enjoy(|ing), hate, refuse, struggle,
    start(|ing), stop, grow(|ing), turn(|ing), sav(e|ing), rescu(e|ing), discover(|ing),
    follow(|ing), hid(e|ing), climb(|ing), sit(|ting), talk(|ing), laugh(|ing), cry(|ing),
    hug(|ging), catch(|ing), pick(|ing), driv(e|ing), travel(|ling|ing), spend(|ing), always,
    often, sometimes, soon, now, still, maybe, full, bit, across, along, between, beautiful,
    pretty, sweet, clever, cheeky, naughty, grumpy, lonely, hungry, excited, anxious, wobbly,
    great, fast, slow, story, tale, adventure, trip, journey, day, time, today, tomorrow,
    yesterday, week(|end), holiday, vacation, place, thing, something, someone, somewhere, theme,
    setting, one, two, three, four, five, first, last, big, little, small, tiny, huge, giant, tall,
    long, new, old, young, good, best, nice, lovely, cute, happy, sad, angry, shy, fun(|ny), silly,
    brave, kind(|ness), gentle, calm, quiet, co(s|z)y, warm, cold, hot, friendly, magic(|al),
    special, favo(u|)rite, scary, scared, afraid, fear, worried, nervous, lost, red, orange,
    yellow, green, blue, purple, pink, brown, black, white, gr(e|a)y, golden, dark, light, bright,
    child, children, kid, boy, girl, son, daughter, friend(|ship), family, animal, pet, sky,
    weather, (in|the) pain, (the|a|goes|went|gone) missing, baby animal, nothing, anything, gonna,
    wanna, till, until, pl(s|z), chat with
  fr: >
    chez, le, la, les, l, un, une, des, du, de, d, au, aux, à, en, pour, par, sous, vers, près,
    devant, derrière, pendant, après, avant, bord, côté, ce, cet, cette, ces, c, qui, que, qu, où,
    ne, n, se, y, je, j, tu, il, elle, on, nous, vous, lui, mon, ma, mes, ton, ta, tes, sa, ses,
    notre, nos, leur, très, trop, tout(|e), tous, plus, beaucoup, plaît, est, sont, être, ont,
    avoir, va, vont, aller, fait, faire, jou(e|er|ent), aim(e|er|ent), adore, visit(e|er),
    rencontr(e|er), trouv(e|er), apprend(|re), part(|ir), vol(e|er), voir, veut, arriv(e|er),
    perd(|re), cherch(e|er), aid(e|er), partag(e|er), découvr(e|ir), mang(e|er), prend(|re), vient,
    doit, a été, bientôt, toujours, encore, aussi, comme, bien, peu, triste, content(|e), timide,
    en train de, histoire, conte, aventure, voyage, promenade, balade, sortie, jour(|née), heure,
    temps, vacances, deux, trois, premi(er|ère), petit(|e), grand(|e), gros(|se), nouveau,
    nouvel(|le), beau, belle, joli(|e), gentil(|le), drôle, magique, préféré(|e), perdu(|e), peur,
    rouge, jaune, vert(|e), bleu(|e), violet(|te), rose, marron, noir(|e), blanc(|he), enfant,
    garçon, fille, fils, ami(|e), copain, copine, famille, animal, ciel, veux, s(v|t)p,
    car (il|elle|c|j|je|nous)
  hi: >
    का, की, के, को, से, ने, तक, लिए, पास, ऊपर, नीचे, अंदर, बाहर, बीच, किनारा, बारे, बाद, पहले,
    वाला, वाली, एक, दो, तीन, यह, वह, ये, वो, जो, जब, कि, भी, ही, तो, बहुत, कुछ, कोई, सब, मैं, हम,
    मेरा, मेरी, हमारा, हमारी, उसका, उसकी, उसे, अपना, अपनी, जी, है, हैं, था, थी, हो, हों, होना, हुआ,
    हुई, रहा, रही, कर(|ना|ता|ती|ें), जा(|ना|ता|ती), गया, गई, गए, आ(ना|ता|ती|या|ई), खेल(|ना|ता|ती),
    देख(ना|ता|ती), मिल(ना|ता|ती|ा|ी), उड़(ना|ाना|ाता|ाती|ता|ती), सीख(ना|ता|ती), लग(ना|ता|ती),
    घूमना, चाहिए, खो(ना|या|ई), ढूँढ(ना|ता|ती), खा(ना|ता|ती), बना(ना|ता|ती), मदद, आज, कल, फिर, खुश,
    उदास, पसंद, कहानी, सैर, सफ़र, यात्रा, दिन, समय, छुट्टी, मौसम, मज़ा, डर, छोटा, छोटी, बड़ा, बड़ी,
    नन्हा, नन्ही, नया, नई, प्यारा, प्यारी, अच्छा, अच्छी, सुंदर, जादुई, लाल, पीला, पीली, हरा, हरी,
    नीला, नीली, गुलाबी, काला, काली, सफ़ेद, रंग, बच्चा, बच्ची, बेटा, बेटी, दोस्त, दोस्ती, परिवार,
    जानवर, आसमान
  ml: >
    ഒരു, രണ്ട്, മൂന്ന്, ഈ, ആ, അത്, ഇത്, എന്ന, എന്ന്, ഞാൻ, എന്റെ, ഞങ്ങൾ, നമ്മുടെ, അവൻ, അവൾ, അവർ,
    വളരെ, കുറിച്ച്, കുറിച്ചുള്ള, പറ്റി, അടുത്ത്, അടുത്തേക്ക്, അരികിൽ, മുകളിൽ, താഴെ, ഉള്ള, ഉണ്ട്,
    ആണ്, വേണം, പോക*, പോയ*, പോവു*, വരുന്ന*, വന്ന*, കളി, കളിക്ക*, കളിച്ച*, കാണ*, കണ്ട*, ചെയ്*,
    പറക്ക*, പറത്ത*, പഠിക്ക*, നടക്ക*, ഇഷ്ട*, കഥ, യാത്ര, സന്ദർശനം, ദിവസം, സമയം, നേരം, അവധി*, പേടി*,
    ഭയം, മടി, സഹായ*, കഴിക്ക*, കിട്ട*, ഇന്ന്, നാളെ, സന്തോഷം, സങ്കടം, ചെറിയ, വലിയ, കൊച്ചു, പുതിയ,
    നല്ല, ചുവന്ന, മഞ്ഞ, പച്ച, നീല, കറുത്ത, വെളുത്ത, നിറം, കുട്ടി, മകൻ, മകൾ, മോൻ, മോൾ, കൂട്ടുകാ*,
    കുടുംബം, മൃഗം, ആകാശം
  hi-Latn: >
    ka, ki, ke, ko, se, pe, tak, liye, paas, kina(a|)re, ba(a|)re, (w|v)a(a|)l(a|i|e), ek, teen,
    bhi, bahut, mer(a|i|e), ham(a|aa)r(a|i|e), apn(a|i|e), usk(a|i|e), ji, hai(|n), tha, thi, ho,
    kar(na|ta|ti|te), ja(a|)(na|ta|ti|te), khel(|na|ta|ti|te), ud(a|aa)na, pasand, kaha(a|)ni,
    sair, safar, ya(a|)tra, din, samay, dar(|r), ch(h|)ot(a|i|e), bad(a|i|e), nay(a|i|e),
    pya(a|)r(a|i|e), la(a|)l, dost, pariva(a|)r, ja(a|)n(w|v)ar, lagt(a|i), cha(a|)hiye
  ml-Latn: >
    oru, randu, ente, nammude, avan, aval, und(|u), ulla, aan(|u), venam,
    pok(unnu|unna|aan|an|uka), poyi, kali, kalikk*, ka(a|)n(aan|an|unnu), katha, ya(a|)thra,
    divasam, samayam, pedi, cheriya, valiya, kochu, puthiya, nalla, kutt(i|y), kudumbam, madi,
    varunn(u|a)
