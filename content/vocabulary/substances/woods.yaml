families: [organic-dusts]
classes:
  - id: wood-dusts
    label: poussières de bois
    links:
      RG-47: poussières de bois
      RA-36: poussières de bois
      RA-45:
        [
          poussières de bois,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - id: formaldehyde-bonded-wood
    label: colles au formol des panneaux
    links:
      RG-43: l'aldéhyde formique et ses polymères
      RA-28: l'aldéhyde formique et ses polymères
entries:
  - name: poussières de bois
    synonyms: [bois, sciure, sciure de bois, copeaux de bois, wood dust, granulés de bois]
    classes: [wood-dusts, skin-sensitisers]
    links: { RG-66bis: pâte à papier et poussières de bois }
  - name: bois exotiques
    synonyms: [bois tropicaux]
    classes: [wood-dusts, skin-sensitisers]
  - name: bois durs
    synonyms: [feuillus, hardwood]
    classes: [wood-dusts, skin-sensitisers]
  - name: bois résineux
    synonyms: [résineux, bois tendres, conifères, softwood]
    classes: [wood-dusts, skin-sensitisers]
  - name: panneaux de bois
    synonyms: [MDF, bois aggloméré, panneau de particules, OSB]
    classes: [wood-dusts, formaldehyde-bonded-wood, skin-sensitisers]
    links: { RG-43bis: fabrication des panneaux de bois }
  - name: contreplaqué
    synonyms: [plywood]
    classes: [wood-dusts, formaldehyde-bonded-wood, skin-sensitisers]
  - name: chêne
    synonyms: [bois de chêne, poussière de chêne]
    classes: [wood-dusts, skin-sensitisers]
  - name: hêtre
    synonyms: [bois de hêtre, poussière de hêtre]
    classes: [wood-dusts, skin-sensitisers]
  - name: châtaignier
    synonyms: [bois de châtaignier, poussière de châtaignier]
    classes: [wood-dusts, skin-sensitisers]
  - name: frêne
    synonyms: [bois de frêne, poussière de frêne]
    classes: [wood-dusts, skin-sensitisers]
  - name: noyer
    synonyms: [bois de noyer, poussière de noyer]
    classes: [wood-dusts, skin-sensitisers]
  - name: peuplier
    synonyms: [bois de peuplier, poussière de peuplier]
    classes: [wood-dusts, skin-sensitisers]
  - name: bouleau
    synonyms: [bois de bouleau, poussière de bouleau]
    classes: [wood-dusts, skin-sensitisers]
  - name: érable
    synonyms: [bois d'érable, poussière d'érable]
    classes: [wood-dusts, skin-sensitisers]
  - name: merisier
    synonyms: [bois de merisier, poussière de merisier]
    classes: [wood-dusts, skin-sensitisers]
  - name: orme
    synonyms: [bois d'orme, poussière d'orme]
    classes: [wood-dusts, skin-sensitisers]
  - name: pin
    synonyms: [bois de pin, poussière de pin]
    classes: [wood-dusts, skin-sensitisers]
  - name: sapin
    synonyms: [bois de sapin, poussière de sapin]
    classes: [wood-dusts, skin-sensitisers]
  - name: épicéa
    synonyms: [bois d'épicéa, poussière d'épicéa]
    classes: [wood-dusts, skin-sensitisers]
  - name: mélèze
    synonyms: [bois de mélèze, poussière de mélèze]
    classes: [wood-dusts, skin-sensitisers]
  - name: douglas
    synonyms: [bois de douglas, poussière de douglas]
    classes: [wood-dusts, skin-sensitisers]
  - name: cèdre rouge
    synonyms: [bois de cèdre rouge, poussière de cèdre rouge, red cedar, thuya]
    classes: [wood-dusts, skin-sensitisers]
  - name: acajou
    synonyms: [bois d'acajou, poussière d'acajou]
    classes: [wood-dusts, skin-sensitisers]
  - name: teck
    synonyms: [bois de teck, poussière de teck]
    classes: [wood-dusts, skin-sensitisers]
  - name: iroko
    synonyms: [bois d'iroko, poussière d'iroko]
    classes: [wood-dusts, skin-sensitisers]
  - name: palissandre
    synonyms: [bois de palissandre, poussière de palissandre]
    classes: [wood-dusts, skin-sensitisers]
  - name: ébène
    synonyms: [bois d'ébène, poussière d'ébène]
    classes: [wood-dusts, skin-sensitisers]
  - name: okoumé
    synonyms: [bois d'okoumé, poussière d'okoumé]
    classes: [wood-dusts, skin-sensitisers]
  - name: sipo
    synonyms: [bois de sipo, poussière de sipo]
    classes: [wood-dusts, skin-sensitisers]
  - name: sapelli
    synonyms: [bois de sapelli, poussière de sapelli]
    classes: [wood-dusts, skin-sensitisers]
  - name: ayous
    synonyms: [bois d'ayous, poussière d'ayous, samba, obéché]
    classes: [wood-dusts, skin-sensitisers]
  - name: movingui
    synonyms: [bois de movingui, poussière de movingui]
    classes: [wood-dusts, skin-sensitisers]
  - name: makoré
    synonyms: [bois de makoré, poussière de makoré]
    classes: [wood-dusts, skin-sensitisers]
  - name: méranti
    synonyms: [bois de méranti, poussière de méranti]
    classes: [wood-dusts, skin-sensitisers]
  - name: wengé
    synonyms: [bois de wengé, poussière de wengé]
    classes: [wood-dusts, skin-sensitisers]
  - name: ipé
    synonyms: [bois d'ipé, poussière d'ipé]
    classes: [wood-dusts, skin-sensitisers]
  - name: padouk
    synonyms: [bois de padouk, poussière de padouk]
    classes: [wood-dusts, skin-sensitisers]
