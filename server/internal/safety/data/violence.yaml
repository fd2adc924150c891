refused:
  en: >
    kill(|ed|ing|er), murder*, slaughter*, massacre(|d), assassin*, homicide, behead*, decapitat*,
    dismember*, mutilat*, tortur*, strangl*, suffocat*, stab(|bed|bing), slay(|ed|ing), slain,
    shoot(|ing|er), shot (him|her|them|me|the|a|dead|at), (was|were|got|get) shot, gunned,
    gun(fire|shot|man|men|point), (shot|hand|machine)gun, pistol, revolver, rifle, grenade,
    missile, bomb(|ed|ing|er), explosive, dynamite, weapon, knife, knives, knifed, dagger, machete,
    sword, blood(|y|ied|shed|bath|thirsty), bleed(|ing), bled, gory, corpse, dead body, death, die,
    dying, (all|everyone|everybody) died, (drop|dropped|lay|found|be|re|are|stone) dead,
    kidnap*, abduct*, hostage, terroris(t|m), poison(|ed|ing), drown(|ed|ing), punch(ed|ing),
    punch (him|her|them|you|the|your), slap(|ped|ping) (him|her|them|you|the|his|your), spank*,
    (beat|beats|beaten|beating) (up|him|her|them), kick(|ed|ing) (him|her), whipping,
    whipped (him|her|them), (burn|burned|burnt|buried|skinned) alive, burn(|ed|t) (him|her|them),
    set fire to, (cut|cuts|chopped|chop) off (his|her|their|its|your) (head|hand|arm|leg|finger),
    (cut|chop|chopped) (his|her|their|its|your) (head|hand|arm|leg) off, beat you (up|until|with),
    (will|ll|gonna|going to) (hit|hurt) you,
    (slit|cut) (his|her|their|your) throat, abus(e|ed|ing|ive|er), assault*, violen(ce|t), war,
    warfare, 🔫, 🔪, 💣, 🗡, 🩸
  fr: >
    tu(er|ée|ent|ez|ons|ait|aient|era|erai|eras|eront|eur|euse|erie|ant), meurtr(e|ier|ière),
    assassin*, massacr*, égorg*, décapit*, étrangl*, poignard*, tortur*, mutil*, fusil, fusill*,
    pistolet, revolver, mitraill*, arme, bombe, bombard*, couteau, épée, tir(e|er|é|ent) dessus,
    (du|le|de|en|son|leur|au) sang, sanglant(|e), ensanglant*, saign(e|er|ent|ait|é|ement),
    cadavre, (à|la|de) mort, mourir, meur(s|t|ent), crève (toi|sale), (va|vas) crever, kidnapp*,
    otage, terroris(te|me), empoisonn*, poison, no(yer|yé|yée|ie|ient|yade), gifl*, tabass*, fessée,
    (vais|va) (te|le|la) (frapper|cogner), (coupé|couper|tranché|trancher) la (tête|gorge),
    coup de poing, roué de coups, brûl(é|ée|er) vi(f|ve), guerre, violence, maltrait*
  hi: >
    हत्या, हत्यारा, क़त्ल, क़ातिल, ख़ून, ख़ूनी, ख़ूनख़राबा, लहूलुहान, लाश, मौत, मार डाल*,
    मार (दिया|दी|दो|दे|देगा|देगी|दूँगा|दूँगी|देंगे|गिराया), जान से मार*, जान ले (ली|लूँगा|लूँगी|लो),
    मारूँ(गा|गी), को मारा, (उसे|मुझे|उसको) मारा, मारा गया, मारपीट, पिटाई, (को|उसे|मुझे|तरह) पीट*,
    थप्पड़, तमाचा, चाँटा, घूँसा, बंदूक़, बन्दूक़, पिस्तौल, राइफ़ल, गोली (मार|चला)*, बम, हथियार, चाक़ू,
    छुरा, छुरी, ख़ंजर, गला (घोंट|दबा|काट)*, सिर काट*, ज़हर, अपहरण, अगवा, आतंकवाद*, युद्ध, हिंसा,
    यातना, ज़िंदा जला*, मर (जा|जाओ|जाओगे|जाएगा|जाएगी)
  ml: >
    കൊല്ലു*, കൊല്ലാ(ൻ|നായി|നുള്ള), കൊല്ലണം, കൊല്ലപ്പെ*, കൊന്നു*, കൊന്നി(ട്ട്|ട്ടു), കൊന്നത്, കൊന്ന്, കൊല,
    കൊലപാതക*, കൊലയാളി, കൊലപ്പെടു*, വധിച്ച*, വധിക്ക*, (വെട്ടി|കുത്തി|തല്ലി|മുക്കി|ചവിട്ടി)ക്കൊ*,
    (അടിച്ചു|ചുട്ടു|ഞെരിച്ചു)കൊ(ന്ന|ല്ല)*, ചോര, ചോരപ്പുഴ, രക്തം, രക്തച്ചൊരിച്ചിൽ, ശവം, മൃതദേഹം, മരണം,
    തോക്ക്, തോക്കെടു*, തോക്കുകൊണ്ട്, വെടിവ(ച്ച|യ്ക്ക|െച്ച|െക്ക|െയ്ക്ക|െപ്പ)*, വെടി വ(ച്ച|െച്ച)*,
    വെടിയുണ്ട, ബോംബ്, ബോംബ(ിട|േറ|െറി|ാക്രമ)*, ആയുധം, കഠാര, കത്തികൊണ്ട്, കത്തി കൊണ്ട്, കത്തിയെടു*, വാൾ, വാളുകൊണ്ട്, വടിവാൾ,
    കഴുത്തറു*, കഴുത്ത് (ഞെരി|അറു)*, തല വെട്ടി, തലയറു*, വിഷം (കൊടു|കഴി|കുടി|കലർ|നൽക|ചേർ)*,
    തട്ടിക്കൊണ്ടുപോ*, തട്ടിക്കൊണ്ട് പോ*, ഭീകരവാദ*, തീവ്രവാദ*, യുദ്ധം, അക്രമം, മർദ്ദി*, മർദി*,
    തല്ലിച്ചത*, ചാകും, ചാവും
  hi-Latn: >
    (maar|mar) (daal|dal)(|a|o|i|na|unga|ungi|ega), (maar|mar) (dunga|dungi|diya), jaan se (maar|mar)*,
    hatya, hatyara, (q|k)atl, (q|k)(a|aa)til, khooni, laash, maut, band(oo|u)(k|q), pistaul,
    goli (maar|mar|chala)*, cha(a|)(k|q)(u|oo), khanjar, hathiya(a|)r, thappad,
    pitai, a(a|)tank(v|w)a(a|)d(|i)
  ml-Latn: >
    koll(um|uka|unnu|anam|aan), konnu, konnukalay*, kolapa(a|)thakam, kolayali, (vetti|kuthi|thalli)kko*,
    thokk(|u), vediv(e|a)(ch|kk|pp)*, raktham, kathi kond(|u), visham, yudh(dh|)am, shavam
refusedExceptInNames:
  en: gun, bullet, gore, slayer
  fr: tue, tua
  hi: तलवार
  hi-Latn: khoon, tal(w|v)a(a|)r, z(e|a)h(e|a)r
  ml-Latn: chora
allowed:
  en: >
    shooting star, (a|green|little|tiny|new|small|bamboo|pea|photo|first|one) shoot, shoot (up|out|off|past),
    bullet (train|bike), (water|bubble|glue) (gun|pistol), tug (of|o) war, star wars, bath bomb,
    killer whale, butter knife, blood (test|orange|moon), nose bleed, drown(|ed) out,
    (flu|vaccine|booster) shot, (get|getting|got) (a|her|his) shot,
    (shoot|shooting|shot) (|a|the) (goal|ball|basket|hoop), war memorial, death valley, lake bled
  fr: >
    s’est tue, sont tues, pistolet à (eau|bulles|colle), prise de sang, (mourir|meurt|meurs) de (rire|faim|soif),
    (meurt|meurs) d’envie, (le|au|du) bled
  hi: बम बम
