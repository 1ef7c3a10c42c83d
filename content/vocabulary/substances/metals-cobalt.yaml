families: [metals]
classes:
  - id: cobalt-compounds
    label: cobalt et ses composés
    links:
      RG-65: Cobalt et ses dérivés
      RG-70: cobalt et de ses composés
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: hard-metals
    label: carbures métalliques au cobalt
    links:
      RG-70bis: carbures métalliques frittés ou fondus contenant du cobalt
      RG-70ter: poussières de cobalt associées au carbure de tungstène avant frittage
entries:
  - name: carbure de tungstène
    cas: { 12070-12-1: tsca, 12070-13-2: tsca }
    synonyms: [tungsten carbide]
    classes: [hard-metals]
  - name: cobalt
    cas: { 7440-48-4: clp }
    synonyms: [cobalt métallique, poudre de cobalt, poussières de cobalt]
    classes: [cobalt-compounds, hard-metals]
  - name: métaux durs
    synonyms:
      [
        métal dur,
        carbures métalliques frittés,
        carbures frittés,
        carbures cémentés,
        plaquettes carbure,
        hard metal,
        cemented carbide,
      ]
    classes: [cobalt-compounds, hard-metals]
  - name: superalliages à base de cobalt
    synonyms: [stellite, alliages de cobalt, cobalt superalloy]
    classes: [cobalt-compounds]
    links: { RG-70bis: super-alliages à base cobalt }
  - name: sels de cobalt
    synonyms: [composés du cobalt, siccatif au cobalt, cobalt salts]
    classes: [cobalt-compounds]
  - name: monoxyde de cobalt
    cas: { 1307-96-6: clp }
    synonyms: [oxyde de cobalt, cobalt oxide]
    classes: [cobalt-compounds]
  - name: tétraoxyde de tricobalt
    cas: { 1308-06-1: tsca }
    synonyms: [Co3O4, tricobalt tetraoxide]
    classes: [cobalt-compounds]
  - name: trioxyde de dicobalt
    cas: { 1308-04-9: tsca }
    synonyms: [dicobalt trioxide]
    classes: [cobalt-compounds]
  - name: hydroxyde de cobalt
    cas: { 21041-93-0: tsca }
    synonyms: [cobalt hydroxide]
    classes: [cobalt-compounds]
  - name: oxyhydroxyde de cobalt
    cas: { 12016-80-7: tsca }
    synonyms: [cobalt hydroxide oxide]
    classes: [cobalt-compounds]
  - name: chlorure de cobalt
    cas: { 7646-79-9: clp }
    synonyms: [dichlorure de cobalt, cobalt chloride]
    classes: [cobalt-compounds]
  - name: sulfate de cobalt
    cas: { 10124-43-3: clp, 10026-24-1: pubchem, 60459-08-7: pubchem }
    synonyms: [sulfate de cobalt heptahydraté, cobalt sulfate]
    classes: [cobalt-compounds]
  - name: nitrate de cobalt
    cas: { 10141-05-6: clp, 10026-22-9: pubchem }
    synonyms: [dinitrate de cobalt, cobalt nitrate]
    classes: [cobalt-compounds]
  - name: acétate de cobalt
    cas: { 71-48-7: clp, 6147-53-1: pubchem }
    synonyms: [diacétate de cobalt, cobalt acetate]
    classes: [cobalt-compounds]
  - name: carbonate de cobalt
    cas: { 513-79-1: clp }
    synonyms: [cobalt carbonate]
    classes: [cobalt-compounds]
  - name: carbonate basique de cobalt
    cas: { 12602-23-2: tsca }
    synonyms: [cobalt carbonate hydroxide]
    classes: [cobalt-compounds]
  - name: sulfure de cobalt
    cas: { 1317-42-6: clp }
    synonyms: [cobalt sulfide]
    classes: [cobalt-compounds]
  - name: bromure de cobalt
    cas: { 7789-43-7: canada }
    synonyms: [cobalt bromide]
    classes: [cobalt-compounds]
  - name: oxalate de cobalt
    cas: { 814-89-1: tsca }
    synonyms: [cobalt oxalate]
    classes: [cobalt-compounds]
  - name: formiate de cobalt
    cas: { 544-18-3: canada }
    synonyms: [cobalt formate]
    classes: [cobalt-compounds]
  - name: sulfamate de cobalt
    cas: { 14017-41-5: canada }
    synonyms: [cobalt sulfamate]
    classes: [cobalt-compounds]
  - name: thiocyanate de cobalt
    cas: { 3017-60-5: tsca }
    synonyms: [cobalt thiocyanate]
    classes: [cobalt-compounds]
  - name: phosphate de cobalt
    cas: { 13455-36-2: tsca, 10294-50-5: pubchem }
    synonyms: [violet de cobalt, cobalt phosphate]
    classes: [cobalt-compounds]
  - name: molybdate de cobalt
    cas: { 13762-14-6: tsca }
    synonyms: [cobalt molybdate]
    classes: [cobalt-compounds]
  - name: 2-éthylhexanoate de cobalt
    cas: { 136-52-7: tsca, 13586-82-8: tsca }
    synonyms: [octoate de cobalt, bis(2-éthylhexanoate) de cobalt, cobalt bis(2-ethylhexanoate)]
    classes: [cobalt-compounds]
  - name: naphténate de cobalt
    cas: { 61789-51-3: tsca }
    synonyms: [cobalt naphthenate]
    classes: [cobalt-compounds]
  - name: néodécanoate de cobalt
    cas: { 27253-31-2: tsca, 52270-44-7: tsca }
    synonyms: [cobalt neodecanoate]
    classes: [cobalt-compounds]
  - name: boronéodécanoate de cobalt
    cas: { 68457-13-6: tsca }
    synonyms: [cobalt borate neodecanoate]
    classes: [cobalt-compounds]
  - name: stéarate de cobalt
    cas: { 13586-84-0: tsca, 1002-88-6: pubchem }
    synonyms: [cobalt stearate]
    classes: [cobalt-compounds]
  - name: tallate de cobalt
    cas: { 61789-52-4: tsca }
    synonyms: [cobalt tallate]
    classes: [cobalt-compounds]
  - name: propionate de cobalt
    cas: { 1560-69-6: tsca }
    synonyms: [cobalt propionate]
    classes: [cobalt-compounds]
  - name: acétylacétonate de cobalt
    cas: { 21679-46-9: tsca }
    synonyms: [cobalt acetylacetonate]
    classes: [cobalt-compounds]
  - name: octacarbonyle de dicobalt
    cas: { 10210-68-1: tsca }
    synonyms: [cobalt carbonyle, dicobalt octacarbonyl]
    classes: [cobalt-compounds]
  - name: aluminate de cobalt
    cas: { 1345-16-0: tsca, 1333-88-6: tsca }
    synonyms: [bleu de cobalt, Pigment Blue 28, cobalt aluminate]
    classes: [cobalt-compounds]
  - name: chromite de cobalt
    cas: { 68187-11-1: tsca }
    synonyms: [Pigment Blue 36, cobalt chromite]
    classes: [cobalt-compounds]
  - name: titanate de cobalt
    cas: { 68186-85-6: tsca, 12017-38-8: tsca }
    synonyms: [vert de cobalt, Pigment Green 50, cobalt titanate]
    classes: [cobalt-compounds]
  - name: dioxyde de cobalt et de lithium
    cas: { 12190-79-3: tsca }
    synonyms: [cobaltate de lithium, LiCoO2, lithium cobalt oxide]
    classes: [cobalt-compounds]
  - name: oxyde de lithium, nickel, manganèse et cobalt
    cas: { 182442-95-1: tsca }
    synonyms: [NMC, lithium nickel manganese cobalt oxide]
    classes: [cobalt-compounds, nickel-oxides-and-salts]
  - name: oxyde de lithium, nickel, cobalt et aluminium
    cas: { 177997-13-6: tsca }
    synonyms: [NCA, lithium nickel cobalt aluminium oxide]
    classes: [cobalt-compounds, nickel-oxides-and-salts]
