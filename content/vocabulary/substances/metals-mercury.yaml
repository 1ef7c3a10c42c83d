families: [metals]
classes:
  - id: mercury-compounds
    label: mercure et ses composés
    links:
      RG-2: le mercure et ses composés
      RA-12: le mercure et ses composés
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
  - id: organomercurial-disinfectants
    label: organomercuriels
    links:
      RG-66: organomercuriels
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
entries:
  - name: mercure
    cas: { 7439-97-6: clp }
    synonyms:
      [
        mercury,
        Hg,
        vif-argent,
        mercure métallique,
        vapeurs de mercure,
        sels de mercure,
        composés du mercure,
        dérivés mercuriels,
      ]
    classes: [mercury-compounds]
  - name: amalgame dentaire
    synonyms: [amalgame de mercure, dental amalgam]
    classes: [mercury-compounds]
    links:
      RG-2: mercure, de ses amalgames
      RA-12: mercure, de ses amalgames
  - name: chlorure mercurique
    cas: { 7487-94-7: clp }
    synonyms:
      [
        dichlorure de mercure,
        bichlorure de mercure,
        chlorure de mercure,
        sublimé corrosif,
        mercuric chloride,
      ]
    classes: [mercury-compounds]
  - name: chlorure mercureux
    cas: { 10112-91-1: clp, 7546-30-7: tsca }
    synonyms: [calomel, dichlorure de dimercure, mercurous chloride]
    classes: [mercury-compounds]
  - name: oxyde mercurique
    cas: { 21908-53-2: tsca }
    synonyms: [oxyde de mercure, oxyde rouge de mercure, oxyde jaune de mercure, mercuric oxide]
    classes: [mercury-compounds]
  - name: oxyde mercureux
    cas: { 15829-53-5: tsca }
    synonyms: [mercurous oxide]
    classes: [mercury-compounds]
  - name: sulfure de mercure
    cas: { 1344-48-5: tsca }
    synonyms: [cinabre, vermillon, mercury sulfide]
    classes: [mercury-compounds]
  - name: nitrate mercurique
    cas: { 10045-94-0: tsca, 7783-34-8: pubchem }
    synonyms: [nitrate de mercure, nitrate acide de mercure, mercuric nitrate]
    classes: [mercury-compounds]
  - name: nitrate mercureux
    cas: { 10415-75-5: tsca }
    synonyms: [mercurous nitrate]
    classes: [mercury-compounds]
  - name: sulfate mercurique
    cas: { 7783-35-9: tsca }
    synonyms: [sulfate de mercure, mercuric sulfate]
    classes: [mercury-compounds]
  - name: sulfate mercureux
    cas: { 7783-36-0: pubchem }
    synonyms: [mercurous sulfate]
    classes: [mercury-compounds]
  - name: acétate mercurique
    cas: { 1600-27-7: tsca }
    synonyms: [acétate de mercure, mercuric acetate]
    classes: [mercury-compounds]
  - name: iodure mercurique
    cas: { 7774-29-0: tsca }
    synonyms: [iodure de mercure, mercuric iodide]
    classes: [mercury-compounds]
  - name: bromure mercurique
    cas: { 7789-47-1: tsca }
    synonyms: [bromure de mercure, mercuric bromide]
    classes: [mercury-compounds]
  - name: cyanure mercurique
    cas: { 592-04-1: tsca }
    synonyms: [cyanure de mercure, mercuric cyanide]
    classes: [mercury-compounds]
  - name: oxycyanure de mercure
    cas: { 1335-31-5: clp }
    synonyms: [mercuric oxycyanide]
    classes: [mercury-compounds]
  - name: thiocyanate mercurique
    cas: { 592-85-8: tsca }
    synonyms: [thiocyanate de mercure, mercuric thiocyanate]
    classes: [mercury-compounds]
  - name: fulminate de mercure
    cas: { 628-86-4: clp }
    synonyms: [mercury fulminate]
    classes: [mercury-compounds]
  - name: chloramidure de mercure
    cas: { 10124-48-8: tsca }
    synonyms: [ammoniated mercury]
    classes: [mercury-compounds]
  - name: tétraiodomercurate de potassium
    cas: { 7783-33-7: tsca }
    synonyms: [réactif de Nessler, potassium tetraiodomercurate]
    classes: [mercury-compounds]
  - name: méthylmercure
    cas: { 22967-92-6: pubchem }
    synonyms: [methylmercury]
    classes: [mercury-compounds]
  - name: chlorure de méthylmercure
    cas: { 115-09-3: clp }
    synonyms: [methylmercuric chloride]
    classes: [mercury-compounds]
  - name: diméthylmercure
    cas: { 593-74-8: clp }
    synonyms: [dimethylmercury]
    classes: [mercury-compounds]
  - name: diéthylmercure
    cas: { 627-44-1: clp }
    synonyms: [diethylmercury]
    classes: [mercury-compounds]
  - name: diphénylmercure
    cas: { 587-85-9: sandre }
    synonyms: [diphenylmercury]
    classes: [mercury-compounds]
  - name: néodécanoate de phénylmercure
    cas: { 26545-49-3: tsca }
    synonyms: [phenylmercury neodecanoate]
    classes: [mercury-compounds]
  - name: 2-éthylhexanoate de phénylmercure
    cas: { 13302-00-6: tsca }
    synonyms: [phenylmercury 2-ethylhexanoate]
    classes: [mercury-compounds]
  - name: organomercuriels
    synonyms: [antiseptiques mercuriels, organomercury compounds]
    classes: [mercury-compounds, organomercurial-disinfectants]
  - name: thiomersal
    cas: { 54-64-8: tsca }
    synonyms: [thimérosal, mercurothiolate de sodium, merthiolate]
    classes: [mercury-compounds, organomercurial-disinfectants]
  - name: merbromine
    cas: { 129-16-8: pubchem }
    synonyms: [mercurescéine, merbromin]
    classes: [mercury-compounds, organomercurial-disinfectants]
  - name: nitrate de phénylmercure
    cas: { 55-68-5: clp, 8003-05-2: clp }
    synonyms: [nitrate phénylmercurique, phenylmercury nitrate]
    classes: [mercury-compounds, organomercurial-disinfectants]
  - name: hydroxyde de phénylmercure
    cas: { 100-57-2: clp }
    synonyms: [phenylmercury hydroxide]
    classes: [mercury-compounds, organomercurial-disinfectants]
