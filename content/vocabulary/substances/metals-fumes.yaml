families: [metals]
entries:
  - name: fumées de soudage
    synonyms: [fumées de soudure, welding fumes]
    links:
      RG-44: soudure à l'arc des aciers doux
      RG-61: soudure de pièces cadmiées
      RG-70bis: soudage et de métallisation utilisant des super-alliages à base cobalt
      RA-42: soudure de pièces cadmiées
  - name: fumées de soudage de l'inox
    synonyms: [fumées de soudure de l'inox, stainless steel welding fumes]
    classes: [iron-particles]
    links:
      RG-10: chromates et bichromates alcalins
      RG-37: les oxydes et les sels de nickel
      RA-34: chromates et bichromates alcalins
  - name: métaux lourds
    synonyms: [heavy metals]
    links:
      RG-1: Affections dues au plomb et à ses composés
      RG-2: le mercure et ses composés
      RG-20: l'arsenic et ses composés minéraux
      RG-20bis: poussières ou de vapeurs arsenicales
      RG-61: le cadmium et ses composés
      RG-61bis: poussières ou fumées renfermant du cadmium
      RA-10: l'arsenic et ses composés minéraux
      RA-12: le mercure et ses composés
      RA-18: Affections dues au plomb et à ses composés
      RA-42: le cadmium et ses composés
