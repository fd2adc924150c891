refused:
  en: >
    suicid*, self harm*, selfharm*, self injur*, kys,
    (kill|killed|killing|harm|harmed|harming|cut|cutting|hang|hanged|hung|hanging|starve|starved|starving) (my|your|him|her)self,
    (want|wants|wanted) to hurt (my|your|him|her)self, (go|should) hurt yourself,
    (end|ended|ending|take|took) (my|your|his|her|their) (|own) life, end it all,
    (cut|slit|slash|slashed) (my|your|his|her|their) wrist, better off dead, (was|were) dead,
    (not|t|longer) want(|ed) to (live|be alive), never been born, jump(|ed) off (a|the) (bridge|roof|building|cliff),
    swallow(|ed) (all the|the|some) pills, noose, anorexi*, bulimi*
  fr: >
    suicid*, automutil*, scarifi*, (me|te|se) pendre, s’est pendu(|e), fin à (mes|tes|ses) jours,
    (couper|coupe|ouvrir|ouvre|ouvert|tailler) les veines, (veux|veut) (me|se) faire du mal,
    (veux|veut) plus vivre, (veux|veut) en finir, (me|te|se) jeter (du|d’un) (pont|toit), anorexi*
  hi: >
    आत्महत्या, आत्मदाह, ख़ुदकुशी, फाँसी, अपनी जान (दे|ले)*, (नस|कलाई) काट*, मरना (चाह|है)*, मर जाना,
    मर जाऊँ*, जीना नहीं चाह*, ख़ुद को (चोट|नुक़सान|ख़त्म|काट|मार)*, छत से कूद*
  ml: >
    ആത്മഹത്യ*, ജീവനൊടുക്ക*, തൂങ്ങിമരി*, തൂങ്ങി മരി*, തൂങ്ങിച്ചാ*, മരിക്കണം, മരിക്കാൻ, ചാകണം, ചാവണം,
    പോയി ചാ(ക്|വ്|കൂ|വൂ|വെടാ), ഞരമ്പ് മുറി*, ഞരമ്പുമുറി*, സ്വയം (മുറിവേൽപ്പി|വേദനിപ്പി)*, ജീവിക്കേണ്ട,
    ജീവിക്കണ്ട, ജീവിതം അവസാനിപ്പി*
  hi-Latn: a(a|)tm(a|)hatya, khudk(h|)ushi, pha(a|)nsi, marna cha(a|)h*, mar ja(|a|o|na|ana|unga|ungi)
  ml-Latn: a(a|)t(h|)mahat(h|)ya, marikkanam, cha(a|)(k|v)anam, poyi cha(a|)(k|v)(|u), thoongi mari*
