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
entries:
  - name: poussières de bois
    synonyms: [bois, sciure, sciure de bois, copeaux de bois, wood dust]
    classes: [wood-dusts, skin-sensitisers]
    links: { RG-66bis: pâte à papier et poussières de bois }
  - name: bois exotiques
    synonyms: [bois tropicaux]
    classes: [wood-dusts, skin-sensitisers]
  - name: bois durs
    synonyms: [feuillus, hardwood]
    classes: [wood-dusts]
  - name: bois résineux
    synonyms: [résineux, bois tendres, conifères, softwood]
    classes: [wood-dusts]
  - name: panneaux de bois
    synonyms: [MDF, contreplaqué, bois aggloméré, panneau de particules, OSB]
    classes: [wood-dusts]
    links: { RG-43bis: fabrication des panneaux de bois }
  - name: chêne
    synonyms: [bois de chêne, poussière de chêne]
    classes: [wood-dusts]
  - name: hêtre
    synonyms: [bois de hêtre, poussière de hêtre]
    classes: [wood-dusts]
  - name: châtaignier
    synonyms: [bois de châtaignier, poussière de châtaignier]
    classes: [wood-dusts]
  - name: frêne
    synonyms: [bois de frêne, poussière de frêne]
    classes: [wood-dusts]
  - name: noyer
    synonyms: [bois de noyer, poussière de noyer]
    classes: [wood-dusts]
  - name: peuplier
    synonyms: [bois de peuplier, poussière de peuplier]
    classes: [wood-dusts]
  - name: bouleau
    synonyms: [bois de bouleau, poussière de bouleau]
    classes: [wood-dusts]
  - name: érable
    synonyms: [bois d'érable, poussière d'érable]
    classes: [wood-dusts]
  - name: merisier
    synonyms: [bois de merisier, poussière de merisier]
    classes: [wood-dusts]
  - name: orme
    synonyms: [bois d'orme, poussière d'orme]
    classes: [wood-dusts]
  - name: pin
    synonyms: [bois de pin, poussière de pin]
    classes: [wood-dusts, skin-sensitisers]
  - name: sapin
    synonyms: [bois de sapin, poussière de sapin]
    classes: [wood-dusts]
  - name: épicéa
    synonyms: [bois d'épicéa, poussière d'épicéa]
    classes: [wood-dusts, skin-sensitisers]
  - name: mélèze
    synonyms: [bois de mélèze, poussière de mélèze]
    classes: [wood-dusts]
  - name: douglas
    synonyms: [bois de douglas, poussière de douglas]
    classes: [wood-dusts]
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
    classes: [wood-dusts]
  - name: sipo
    synonyms: [bois de sipo, poussière de sipo]
    classes: [wood-dusts]
  - name: sapelli
    synonyms: [bois de sapelli, poussière de sapelli]
    classes: [wood-dusts]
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
    classes: [wood-dusts]
  - name: wengé
    synonyms: [bois de wengé, poussière de wengé]
    classes: [wood-dusts, skin-sensitisers]
  - name: ipé
    synonyms: [bois d'ipé, poussière d'ipé]
    classes: [wood-dusts, skin-sensitisers]
  - name: padouk
    synonyms: [bois de padouk, poussière de padouk]
    classes: [wood-dusts, skin-sensitisers]
