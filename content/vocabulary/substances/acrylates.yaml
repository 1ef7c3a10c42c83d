families: [plastics-resins, allergens]
classes:
  - id: acrylates
    label: acrylates et méthacrylates
    links: { RG-65: Acrylates et méthacrylates }
  - id: cyanoacrylates
    label: cyanoacrylates
    links: { RG-66: colles au cyanoacrylate }
entries:
  - name: acrylates
    synonyms:
      [
        monomères acryliques,
        encre UV,
        vernis UV,
        colle UV,
        résine photopolymère,
        colle anaérobie,
        frein filet,
        gel UV,
        vernis semi-permanent,
      ]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylates
    synonyms: [résine acrylique, résine méthacrylique, résine dentaire, résine pour faux ongles]
    classes: [acrylates, skin-sensitisers, respiratory-sensitisers]
    links: { RG-82: méthacrylate de méthyle }
  - name: méthacrylate de méthyle
    cas: { 80-62-6: labour_code }
    synonyms: [methyl methacrylate, MMA, MAM]
    classes: [acrylates, skin-sensitisers, respiratory-sensitisers]
    links: { RG-82: méthacrylate de méthyle }
  - name: acrylate de méthyle
    cas: { 96-33-3: labour_code }
    synonyms: [methyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate d'éthyle
    cas: { 140-88-5: labour_code }
    synonyms: [ethyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate de butyle
    cas: { 141-32-2: clp }
    synonyms: [n-butyl acrylate, acrylate de n-butyle]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate d'isobutyle
    cas: { 106-63-8: clp }
    synonyms: [isobutyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate de tert-butyle
    cas: { 1663-39-4: clp }
    synonyms: [tert-butyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate de 2-éthylhexyle
    cas: { 103-11-7: clp }
    synonyms: [2-ethylhexyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate de 2-hydroxyéthyle
    cas: { 818-61-1: clp }
    synonyms: [2-hydroxyethyl acrylate, HEA]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate d'hydroxypropyle
    cas: { 25584-83-2: clp, 999-61-1: clp }
    synonyms: [hydroxypropyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate d'isobornyle
    cas: { 5888-33-5: clp }
    synonyms: [isobornyl acrylate, IBOA]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate de glycidyle
    cas: { 106-90-1: clp }
    synonyms: [glycidyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate de 2-phénoxyéthyle
    cas: { 48145-04-6: tsca }
    synonyms: [2-phenoxyethyl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: acrylate de tétrahydrofurfuryle
    cas: { 2399-48-6: tsca }
    synonyms: [tetrahydrofurfuryl acrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diacrylate de 1,6-hexanediol
    cas: { 13048-33-4: clp }
    synonyms: [HDDA, hexamethylene diacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diacrylate de 1,4-butanediol
    cas: { 1070-70-8: clp }
    synonyms: [BDDA, tetramethylene diacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diacrylate de diéthylène glycol
    cas: { 4074-88-8: clp }
    synonyms: [DEGDA, diethylene glycol diacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diacrylate de triéthylène glycol
    cas: { 1680-21-3: clp }
    synonyms: [triethylene glycol diacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diacrylate de dipropylène glycol
    synonyms: [DPGDA]
    classes: [acrylates, skin-sensitisers]
  - name: diacrylate de tripropylène glycol
    cas: { 42978-66-5: clp }
    synonyms: [TPGDA, tripropylene glycol diacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diacrylate de néopentylglycol
    cas: { 2223-82-7: clp }
    synonyms: [neopentyl glycol diacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: triacrylate de triméthylolpropane
    cas: { 15625-89-5: clp }
    synonyms: [TMPTA, trimethylolpropane triacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: triacrylate de pentaérythritol
    cas: { 3524-68-3: clp }
    synonyms: [pentaerythritol triacrylate, PETIA]
    classes: [acrylates, skin-sensitisers]
  - name: tétraacrylate de pentaérythritol
    cas: { 4986-89-4: clp }
    synonyms: [pentaerythritol tetraacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate d'éthyle
    cas: { 97-63-2: clp }
    synonyms: [ethyl methacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate de butyle
    cas: { 97-88-1: clp }
    synonyms: [n-butyl methacrylate, méthacrylate de n-butyle]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate d'isobutyle
    cas: { 97-86-9: clp }
    synonyms: [isobutyl methacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate de 2-hydroxyéthyle
    cas: { 868-77-9: clp }
    synonyms: [2-hydroxyethyl methacrylate, 2-HEMA]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate d'hydroxypropyle
    cas: { 923-26-2: clp, 27813-02-1: tsca }
    synonyms: [hydroxypropyl methacrylate, HPMA]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate de glycidyle
    cas: { 106-91-2: clp }
    synonyms: [glycidyl methacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate de tétrahydrofurfuryle
    cas: { 2455-24-5: clp }
    synonyms: [tetrahydrofurfuryl methacrylate, THFMA]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate de 2-diméthylaminoéthyle
    cas: { 2867-47-2: clp }
    synonyms: [2-dimethylaminoethyl methacrylate, DMAEMA]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate de dodécyle
    cas: { 142-90-5: clp }
    synonyms: [dodecyl methacrylate, méthacrylate de lauryle]
    classes: [acrylates]
  - name: méthacrylate d'allyle
    cas: { 96-05-9: clp }
    synonyms: [allyl methacrylate]
    classes: [acrylates]
  - name: méthacrylate de cyclohexyle
    cas: { 101-43-9: tsca }
    synonyms: [cyclohexyl methacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: méthacrylate de benzyle
    cas: { 2495-37-6: tsca }
    synonyms: [benzyl methacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diméthacrylate d'éthylène glycol
    cas: { 97-90-5: clp }
    synonyms: [EGDMA, ethylene dimethacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diméthacrylate de triéthylène glycol
    cas: { 109-16-0: clp }
    synonyms: [TEGDMA, triethylene glycol dimethacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diméthacrylate de 1,4-butanediol
    cas: { 2082-81-7: clp }
    synonyms: [BDDMA, tetramethylene dimethacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: diméthacrylate d'uréthane
    cas: { 72869-86-4: clp }
    synonyms: [UDMA, urethane dimethacrylate]
    classes: [acrylates, skin-sensitisers]
  - name: bis-GMA
    synonyms: [diméthacrylate de bisphénol A glycidyle]
    classes: [acrylates, skin-sensitisers]
  - name: cyanoacrylate
    synonyms:
      [
        colle cyanoacrylate,
        colle cyano,
        super glue,
        colle instantanée,
        colle à cils,
        adhésif cyanoacrylate,
      ]
    classes: [cyanoacrylates, acrylates, skin-sensitisers, respiratory-sensitisers]
  - name: cyanoacrylate d'éthyle
    cas: { 7085-85-0: clp }
    synonyms: [ethyl 2-cyanoacrylate, 2-cyanoacrylate d'éthyle]
    classes: [cyanoacrylates, acrylates, skin-sensitisers, respiratory-sensitisers]
  - name: cyanoacrylate de méthyle
    cas: { 137-05-3: clp }
    synonyms: [methyl 2-cyanoacrylate, mécrilate]
    classes: [cyanoacrylates, acrylates, skin-sensitisers, respiratory-sensitisers]
