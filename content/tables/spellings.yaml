# Case and accents for text that the source prints in unaccented capitals. Each entry equals its
# source once folded, so the source's misspellings are kept.
headings:
  - A. Épaule
titles:
  RG-2: Maladies professionnelles causées par le mercure et ses composés
  RG-3: Intoxication professionnelle par le tétrachloréthane
  RG-4: Hémopathies provoquées par le benzène et tous les produits en renfermant
  RG-4bis: Affections gastro-intestinales provoquées par le benzène, le toluène, les xylènes et tous les produits en renfermant
  RG-5: Affections professionnelles liées au contact avec le phosphore et le sesquisulfure de phosphore
  RG-6: Affections provoquées par les rayonnements ionisants
  RG-7: Tétanos professionnel
  RG-8: Affections causées par les ciments (alumino-silicates de calcium)
  RG-9: Affections provoquées par les dérivés halogénés des hydrocarbures aromatiques
  RG-10: Ulcérations et dermites provoquées par l'acide chromique, les chromates et bichromates alcalins, le chromate de zinc et le sulfate de chrome
  RG-10ter: Affections cancéreuses causées par l'acide chromique et les chromates et bichromates alcalins ou alcalinoterreux ainsi que par le chromate de zinc
  RG-11: Intoxication professionnelle par le tétrachlorure de carbone
  RG-13: Intoxications professionnelles par les dérivés nitrés et chloronitrés des carbures benzéniques
  RG-14: Affections provoquées par les dérivés nitrés du phénol (dinitrophénols, dinitro-orthocrésols, dinoseb), par le pentachlorophénol, les pentachlorophénates et par les dérivés halogénés de l'hydroxybenzonitrile (bromoxyril, ioxynil)
  RG-16: Affections cutanées ou affections des muqueuses provoquées par les goudrons de houille, les huiles de houille (comprenant les fractions de distillation dites "phénoliques", "naphtaléniques", "acénaphténiques", "anthracéniques" et "chryséniques"), les brais de houille et les suies de combustion du charbon
  RG-18: Charbon
  RG-19: Spirochétoses (à l'exception des tréponématoses)
  RG-20: Affections professionnelles provoquées par l'arsenic et ses composés minéraux
  RG-20bis: Cancer bronchique primitif provoqué par l'inhalation de poussières ou de vapeurs arsenicales
  RG-21: Intoxication professionnelle par l'hydrogène arsénié
  RG-22: Sulfocarbonisme professionnel
  RG-23: Nystagmus professionnel
  RG-24: Brucelloses professionnelles
  RG-25: Affections consécutives à l'inhalation de poussières minérales renfermant de la silice cristalline (quartz, cristobalite, tridymite), des silicates cristallins (kaolin, talc), du graphite ou de la houille
  RG-26: Intoxication professionnelle par le bromure de méthyle
  RG-27: Intoxication professionnelle par le chlorure de méthyle
  RG-28: "Ankylostomose professionnelle : anémie engendrée par l'ankylostomose duodénale"
  RG-29: Lésions provoquées par des travaux effectués dans les milieux où la pression est supérieure à la pression atmosphérique
  RG-30: Affections professionnelle consécutives à l'inhalation des poussières d'amiante
  RG-30bis: Cancer broncho-pulmonaire provoqué par l'inhalation de poussières d'amiante
  RG-31: Maladies professionnelles engendrées par les aminoglycosides, notamment par la streptomycine, par la néomycine et leurs sels
  RG-32: Affections professionnelles provoquées par le fluor, l'acide fluorhydrique et ses sels minéraux
  RG-33: Maladies professionnelles dues au béryllium et à ses composés
  RG-36: Affections provoquées par les huiles et graisses d'origine minérale ou de synthèse
  RG-37: Affections cutanées professionnelles causées par les oxydes et les sels de nickel
  RG-37ter: Cancers provoqués par les opérations de grillage des mattes de nickel
  RG-38: Maladies professionnelles engendrées par la chlorpromazine
  RG-39: Maladies professionnelles engendrées par le bioxyde de manganèse
  RG-43: Affections provoquées par l'aldéhyde formique et ses polymères
  RG-46: 'Mycoses cutanées (délai de prise en charge : trente jours)'
  RG-47: Affections professionnelles provoquées par les poussières de bois
  RG-50: Affections provoquées par la phénylhydrazine
  RG-51: Maladies professionnelles provoquées par les résines époxydiques et leurs constituants
  RG-52: "Affections provoquées par le chlorure de vinyle monomère (durée d'exposition : six mois)"
  RG-53: Affections dues aux rickettsies
  RG-54: Poliomyélites
  RG-55: Affections professionnelles dues aux amibes
  RG-56: Rage professionnelle
  RG-58: Affections professionnelles provoquées par le travail à haute température
  RG-59: Intoxications professionnelles par l'hexane
  RG-61: Maladies professionnelles provoquées par le cadmium et ses composés
  RG-62: Affections professionnelles provoquées par les isocyanates organiques
  RG-64: Intoxication professionnelle par l'oxyde de carbone
  RG-67: Lésions de la cloison nasale provoquées par les poussières de chlorure de potassium dans les mines de potasse et leurs dépendances
  RG-68: Tularémie
  RG-70: Affections professionnelles provoquées par le cobalt et ses composés
  RG-70bis: Affections respiratoires dues aux poussières de carbures métalliques frittés ou fondus contenant du cobalt
  RG-70ter: Affections cancéreuses broncho-pulmonaires primitives causées par l'inhalation de poussières de cobalt associées au carbure de tungstène avant frittage
  RG-71: Affections oculaires dues au rayonnement thermique
  RG-72: Maladies résultant de l'exposition aux dérivés nitrés des glycols et du glycérol
  RG-73: Maladies professionnelles causées par l'antimoine et ses dérivés
  RG-74: Affections professionnelles provoquées par le furfural et l'alcool furfurylique
  RG-75: Affections professionnelles résultant de l'exposition au sélénium et à ses dérivés minéraux
  RG-78: Affections provoquées par le chlorure de sodium dans les mines de sel et leurs dépendances
  RG-80: Kératoconjonctivites virales
  RG-81: Affections malignes provoquées par le bis (chlorométhyle) éther
  RG-82: Affections provoquées par le méthacrylate de méthyle
  RG-83: Lésions provoquées par les travaux effectués dans un milieu où la pression est inférieure à la pression atmosphérique et soumise à variations
  RG-85: "Affection engendrée par l'un ou l'autre de ces produits : N-méthyl N'nitro N-nitrosoguanidine ; N-éthyl N'nitro N-nitrosoguanidine ; N-méthyl N-nitrosourée ; N-éthyl N-nitrosourée (durée d'exposition : six mois)"
  RG-86: Pasteurelloses
  RG-87: Ornithose-psittacose
  RG-88: Rouget du porc (érysipéloïde de Baker-Rosenbach)
  RG-100: Affections respiratoires aiguës liées à une infection au SARS-CoV2
  RA-5: Leptospiroses
  RA-51: Rouget du porc (érysipéloïde de Baker-Rosenbach)
  RA-60: Affections respiratoires aiguës liées à une infection au SARS-CoV2
