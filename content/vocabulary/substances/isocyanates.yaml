families: [plastics-resins, allergens]
classes:
  - id: isocyanates
    label: isocyanates organiques
    links: { RG-62: isocyanates organiques, RA-43: isocyanates organiques }
entries:
  - name: isocyanates
    synonyms: [diisocyanates, polyisocyanates, prépolymère d'isocyanate, durcisseur isocyanate]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: polyuréthane
    synonyms:
      [
        polyuréthanne,
        PU,
        mousse polyuréthane,
        mousse PU,
        mousse expansive,
        colle polyuréthane,
        colle PU,
        peinture polyuréthane,
        vernis polyuréthane,
        résine polyuréthane,
        mastic polyuréthane,
        peinture polyuréthane à deux composants,
      ]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de diphénylméthane
    cas: { 101-68-8: clp, 26447-40-5: clp }
    synonyms:
      [
        MDI,
        "4,4'-MDI",
        "diisocyanate de 4,4'-méthylènediphényle",
        "4,4'-diisocyanate de diphénylméthane",
        methylenediphenyl diisocyanate,
      ]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: 2,4'-diisocyanate de diphénylméthane
    cas: { 5873-54-1: clp }
    synonyms: ["2,4'-MDI", isocyanate de o-(p-isocyanatobenzyl)phényle]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: 2,2'-diisocyanate de diphénylméthane
    cas: { 2536-05-2: clp }
    synonyms: ["2,2'-MDI"]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: MDI polymère
    cas: { 9016-87-9: tsca }
    synonyms: [PMDI, polyisocyanate de polyméthylène et de polyphénylène, polymeric MDI]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de toluène
    cas: { 26471-62-5: clp }
    synonyms:
      [
        TDI,
        diisocyanate de toluylène,
        diisocyanate de tolylène,
        diisocyanate de m-tolylidène,
        toluene diisocyanate,
      ]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: 2,4-diisocyanate de toluène
    cas: { 584-84-9: clp }
    synonyms: ['2,4-TDI', diisocyanate de 4-méthyl-m-phénylène]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: 2,6-diisocyanate de toluène
    cas: { 91-08-7: clp }
    synonyms: ['2,6-TDI', diisocyanate de 2-méthyl-m-phénylène]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate d'hexaméthylène
    cas: { 822-06-0: clp }
    synonyms: [HDI, hexamethylene diisocyanate]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: homopolymère de HDI
    cas: { 28182-81-2: tsca }
    synonyms: [oligomères de diisocyanate d'hexaméthylène, polyisocyanate aliphatique]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: isocyanurate de HDI
    synonyms: [trimère de HDI]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: biuret de HDI
    cas: { 4035-89-6: pubchem }
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate d'isophorone
    cas: { 4098-71-9: clp }
    synonyms: [IPDI, isophorone diisocyanate]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: homopolymère d'IPDI
    synonyms: [oligomères de diisocyanate d'isophorone]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: homopolymère de MDI
    cas: { 25686-28-6: tsca, 39310-05-9: tsca }
    synonyms: [oligomères de MDI]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: homopolymère de TDI
    cas: { 9017-01-0: tsca, 26006-20-2: tsca }
    synonyms: [oligomères de TDI, polyisocyanate aromatique]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de dicyclohexylméthane
    cas: { 5124-30-1: clp }
    synonyms: [HMDI, H12MDI, MDI hydrogéné]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de 1,5-naphtylène
    cas: { 3173-72-6: clp }
    synonyms: [NDI, '1,5-naphthylene diisocyanate']
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de triméthylhexaméthylène
    cas: { 16938-22-0: clp, 15646-96-5: clp }
    synonyms: [TMDI]
    classes: [isocyanates, respiratory-sensitisers]
  - name: diisocyanate de m-xylylène
    cas: { 3634-83-1: clp }
    synonyms: [XDI]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de tétraméthylxylylène
    cas: { 2778-42-9: clp }
    synonyms: [TMXDI]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de 3,3'-diméthylbiphényle-4,4'-diyle
    cas: { 91-97-4: clp }
    synonyms: [TODI]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de 2,4,6-triisopropyl-m-phénylène
    cas: { 2162-73-4: clp }
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: diisocyanate de p-phénylène
    cas: { 104-49-4: pubchem }
    synonyms: [PPDI, '1,4-diisocyanatobenzene']
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: isocyanate de méthyle
    cas: { 624-83-9: labour_code }
    synonyms: [methyl isocyanate]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: isocyanate de tosyle
    cas: { 4083-64-1: clp }
    synonyms: [tosyl isocyanate, 4-isocyanatosulfonyltoluène]
    classes: [isocyanates, respiratory-sensitisers]
  - name: isocyanate de 4-chlorophényle
    cas: { 104-12-1: clp }
    synonyms: [4-chlorophenyl isocyanate]
    classes: [isocyanates, respiratory-sensitisers]
  - name: isocyanate de phényle
    cas: { 103-71-9: pubchem }
    synonyms: [phenyl isocyanate]
    classes: [isocyanates, skin-sensitisers, respiratory-sensitisers]
  - name: isocyanate d'éthyle
    cas: { 109-90-0: pubchem }
    synonyms: [ethyl isocyanate]
    classes: [isocyanates]
  - name: isocyanate d'isopropyle
    cas: { 1795-48-8: pubchem }
    synonyms: [isopropyl isocyanate]
    classes: [isocyanates]
  - name: isocyanate de butyle
    cas: { 111-36-4: pubchem }
    synonyms: [butyl isocyanate]
    classes: [isocyanates]
  - name: isocyanate de cyclohexyle
    cas: { 3173-53-3: pubchem }
    synonyms: [cyclohexyl isocyanate]
    classes: [isocyanates]
  - name: isocyanate d'octadécyle
    cas: { 112-96-9: pubchem }
    synonyms: [octadecyl isocyanate]
    classes: [isocyanates]
  - name: isocyanate de 3,4-dichlorophényle
    cas: { 102-36-3: pubchem }
    synonyms: ['3,4-dichlorophenyl isocyanate']
    classes: [isocyanates]
  - name: triisocyanate de triphénylméthane
    cas: { 2422-91-5: tsca }
    synonyms: [triphenylmethane triisocyanate]
    classes: [isocyanates]
  - name: thiophosphate de tris(4-isocyanatophényle)
    cas: { 4151-51-3: tsca }
    synonyms: [tris(4-isocyanatophenyl) thiophosphate]
    classes: [isocyanates]
